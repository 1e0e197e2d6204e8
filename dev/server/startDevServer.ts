import type { ServerSettings } from '../../server/src/buildServer';
import { systemClock } from '../../server/src/clock';
import {
  closeDatabase,
  openDatabase,
} from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import type { ServerDependencies } from '../../server/src/dependencies';
import { createFileRecordingStore } from '../../server/src/recordings/fileRecordingStore';
import {
  type RunningServer,
  runStartupStep,
  startServer,
} from '../../server/src/startServer';
import { createDatabaseIfMissing } from '../databaseAdmin';
import { LOOPBACK_HOST } from '../ports';
import { seedDemoAccount } from './demo/seedDemoAccount';
import { standInLanguageModel } from './standInLanguageModel';
import { standInMailer } from './standInMailer';
import { standInTranscriber } from './standInTranscriber';

export type Adapters = Omit<ServerDependencies, 'database' | 'recordingStore'>;

type DevServerOptions = ServerSettings & {
  databaseUrl: string;
  recordingsDirectory: string;
  port: number;
  host?: string;
  /** These replace the stand-ins and the system clock. */
  adapters?: Partial<Adapters>;
  hasDemoAccount?: boolean;
};

export type DevServer = RunningServer & { dependencies: ServerDependencies };

/** Starts the real server with stand-ins, and creates its database if needed. */
export async function startDevServer({
  databaseUrl,
  recordingsDirectory,
  host = LOOPBACK_HOST,
  adapters,
  hasDemoAccount = false,
  ...settings
}: DevServerOptions): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  const dependencies: ServerDependencies = {
    database: openDatabase(databaseUrl),
    recordingStore: createFileRecordingStore(recordingsDirectory),
    languageModel: standInLanguageModel,
    transcriber: standInTranscriber,
    mailer: standInMailer,
    clock: systemClock,
    ...adapters,
  };
  try {
    if (hasDemoAccount) {
      // Before listening, so that no request sees a half-seeded account.
      await runStartupStep(
        'Cannot seed the database at DATABASE_URL',
        async () => {
          await migrateDatabase(dependencies.database);
          await seedDemoAccount(dependencies);
        },
      );
    }
    const server = await startServer(dependencies, { ...settings, host });
    return { ...server, dependencies };
  } catch (error) {
    await closeDatabase(dependencies.database);
    throw error;
  }
}
