export type Transcriber = {
  /** `fileName` has the extension of the audio's container. */
  transcribeAudio: (audio: Blob, fileName: string) => Promise<string>;
};
