import type { Transcriber } from '../../server/src/ai/Transcriber';

export const STAND_IN_TRANSCRIPT =
  "Amy's budget went up to 1.4 million, call her Friday at 10.";

/** Recognizes no speech: every recording gets the same transcript. */
export const standInTranscriber: Transcriber = {
  transcribeAudio: async () => STAND_IN_TRANSCRIPT,
};
