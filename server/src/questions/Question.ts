import type { ClientNames } from '@curbnote/common';

/** Takes null too, the `clientId` of a record that has no client. */
export type ClientsById = ReadonlyMap<string | null, ClientNames>;

/** A question, with what is known about its user when it is asked. */
export type Question = {
  userId: string;
  text: string;
  /** Set when the question is asked from a client's screen. */
  clientId: string | null;
  recordingId: string | null;
  now: Date;
  timeZone: string;
};
