export function createFakeRecorder() {
  let recording = null;

  const recorder = {
    permissionStatus: 'granted',
    /** What the agent chooses in the system prompt. */
    promptResult: 'granted',
    /** How long the microphone takes to start. */
    startDelayMs: 0,
    fileNames: new Set(),
    isRecording: () => recording !== null,
    /** A recording captures nothing until its first progress event. */
    emitProgress: (elapsedMs, level = 0.5) => {
      recording.hasAudio = true;
      recording.onProgress({ elapsedMs, level });
    },

    getPermissionStatus: jest.fn(async () => recorder.permissionStatus),
    requestPermission: jest.fn(async () => {
      if (recorder.permissionStatus === 'undetermined') {
        recorder.permissionStatus = recorder.promptResult;
      }
      return recorder.permissionStatus;
    }),
    getFileName: recordingId => `${recordingId}.m4a`,
    startRecording: jest.fn(async (recordingId, onProgress) => {
      if (recorder.permissionStatus !== 'granted' || recording !== null) {
        throw new Error('The microphone is not available.');
      }
      const started =
        recorder.startDelayMs > 0
          ? new Promise(resolve => setTimeout(resolve, recorder.startDelayMs))
          : null;
      const fileName = recorder.getFileName(recordingId);
      recorder.fileNames.add(fileName);
      recording = { fileName, onProgress, started, hasAudio: false };
      await started;
    }),
    stopRecording: jest.fn(async () => {
      await recording?.started;
      const fileName = recording?.hasAudio ? recording.fileName : null;
      recording = null;
      return fileName;
    }),
    getFilePart: jest.fn(async fileName => {
      if (!recorder.fileNames.has(fileName)) {
        throw new Error(`File ${fileName} does not exist.`);
      }
      return new Blob([fileName], { type: 'audio/mp4' });
    }),
    deleteFile: jest.fn(async fileName => {
      recorder.fileNames.delete(fileName);
    }),
  };
  return recorder;
}
