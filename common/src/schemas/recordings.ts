import { z } from 'zod';

export const recordingSchema = z.object({
  id: z.string(),
  durationSec: z.int(),
  transcript: z.string(),
});
export type Recording = z.infer<typeof recordingSchema>;
