import type { LanguageModel } from './ai/LanguageModel';
import type { Transcriber } from './ai/Transcriber';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { Mailer } from './mail/Mailer';
import type { RecordingStore } from './recordings/RecordingStore';

export type ServerDependencies = {
  database: Database;
  languageModel: LanguageModel;
  transcriber: Transcriber;
  mailer: Mailer;
  recordingStore: RecordingStore;
  clock: Clock;
};
