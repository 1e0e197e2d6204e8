import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { AudioSource } from '../AudioPlayer';
import type { FilePart } from '../Recorder';

export const AUDIO_EXTENSION = 'm4a';
const AUDIO_MIME_TYPE = 'audio/mp4';
const DOWNLOAD_TIMEOUT_MS = 30_000;

/** Not in the cache directory, which the system may empty before an upload. */
function getRecordingsDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/recordings`;
}

function getDownloadsDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/playback`;
}

/** On Android, `unlink` rejects for a missing path. */
export async function deletePathIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export function getRecordingPath(fileName: string): string {
  return `${getRecordingsDirectory()}/${fileName}`;
}

export async function prepareRecordingsDirectory(): Promise<void> {
  const directory = getRecordingsDirectory();
  if (!(await BlobUtil.fs.exists(directory))) {
    await BlobUtil.fs.mkdir(directory);
  }
  // On Android, the manifest excludes all app data from backups.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
}

export async function getRecordingFilePart(
  fileName: string,
): Promise<FilePart> {
  const path = getRecordingPath(fileName);
  // An upload of a missing file would fail like a lost connection.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new Error(`The recording file ${fileName} does not exist.`);
  }
  return { uri: `file://${path}`, name: fileName, type: AUDIO_MIME_TYPE };
}

/** Returns the path of the downloaded file. */
export async function downloadAudio(
  { url, headers }: AudioSource,
  downloadId: number,
): Promise<string> {
  const path = `${getDownloadsDirectory()}/${downloadId}.${AUDIO_EXTENSION}`;
  try {
    const response = await BlobUtil.config({
      path,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== 200) {
      throw new Error(`GET ${url} returned status ${status}.`);
    }
    return path;
  } catch (error) {
    await deletePathIfPresent(path);
    throw error;
  }
}

export function deleteDownloads(): Promise<void> {
  return deletePathIfPresent(getDownloadsDirectory());
}
