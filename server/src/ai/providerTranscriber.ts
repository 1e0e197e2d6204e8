import { z } from 'zod';
import type { Provider } from './provider';
import { type Transcriber, TRANSCRIPTION_PROMPT } from './Transcriber';

const transcriptionSchema = z.object({ text: z.string() });

/** With any other values, fetch keeps a copy of the body to replay it. */
const UNBUFFERED_FETCH_OPTIONS = { redirect: 'error', window: null } as const;

export function createProviderTranscriber(provider: Provider): Transcriber {
  return {
    transcribeAudio: audio =>
      provider.runCall(async (client, signal) => {
        const transcription = await client.audio.transcriptions.create(
          {
            model: provider.transcriptionModel,
            prompt: TRANSCRIPTION_PROMPT,
            response_format: 'json',
            file: audio,
          },
          { signal, fetchOptions: UNBUFFERED_FETCH_OPTIONS },
        );
        return transcriptionSchema.parse(transcription).text;
      }),
  };
}
