import { access, constants, mkdir } from 'node:fs/promises';
import { createProvider } from './ai/provider';
import { createProviderLanguageModel } from './ai/providerLanguageModel';
import { createProviderTranscriber } from './ai/providerTranscriber';
import { systemClock } from './clock';
import { readConfiguration } from './configuration';
import { openDatabase } from './database/connection';
import { createSmtpMailer } from './mail/smtpMailer';
import { createFileRecordingStore } from './recordings/fileRecordingStore';
import { runStartupStep, startServer, stopOnSignals } from './startServer';

async function startProductionServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const { databaseUrl, recordingsDirectory } = configuration.storage;
  await runStartupStep('Cannot write to RECORDINGS_DIRECTORY', async () => {
    await mkdir(recordingsDirectory, { recursive: true, mode: 0o700 });
    await access(recordingsDirectory, constants.W_OK);
  });

  const provider = createProvider(configuration.provider);
  const server = await startServer(
    {
      database: openDatabase(databaseUrl),
      languageModel: createProviderLanguageModel(provider),
      transcriber: createProviderTranscriber(provider),
      mailer: createSmtpMailer(configuration.smtp),
      recordingStore: createFileRecordingStore(recordingsDirectory),
      clock: systemClock,
    },
    {
      ...configuration.listener,
      ...configuration.rateLimits,
      logStream: process.stdout,
    },
  );
  stopOnSignals(server);
  // Node.js would print the error's message, which can hold user content.
  process.on('uncaughtException', error => {
    server.logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
}

startProductionServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
