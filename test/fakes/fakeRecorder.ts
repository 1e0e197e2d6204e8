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
    startRecording: jest.fn(async (recordingId, onProgress) => {
      if (recorder.permissionStatus !== 'granted' || recording !== null) {
        throw new Error('The microphone is not available.');
      }
      const started =
        recorder.startDelayMs > 0
          ? new Promise(resolve => setTimeout(resolve, recorder.startDelayMs))
          : null;
      recording = { recordingId, onProgress, started, hasAudio: false };
      await started;
    }),
    stopRecording: jest.fn(async () => {
      await recording?.started;
      const fileName = recording?.hasAudio
        ? `${recording.recordingId}.m4a`
        : null;
      recording = null;
      if (fileName !== null) {
        recorder.fileNames.add(fileName);
      }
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
