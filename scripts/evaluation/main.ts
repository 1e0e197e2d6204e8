import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
  generateDatabaseName,
} from '../../dev/databaseAdmin';
import { runEntryPoint } from '../../dev/runEntryPoint';
import { standInLanguageModel } from '../../dev/server/standInLanguageModel';
import { createProvider } from '../../server/src/ai/provider';
import { createProviderLanguageModel } from '../../server/src/ai/providerLanguageModel';
import { readProviderSettings } from '../../server/src/configuration';
import {
  closeDatabase,
  openDatabase,
} from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { createFileRecordingStore } from '../../server/src/recordings/fileRecordingStore';
import { evaluateFile } from './evaluateFile';
import { printReport } from './report';
import { openReplyStore, type ReplyStore } from './storedReplies';

const DEFAULT_CASE_FILES = [
  'test/fixtures/notes.jsonl',
  'test/fixtures/questions.json',
];

const OPTIONS = {
  model: { type: 'string', default: 'replay' },
  replies: { type: 'string', default: 'test/fixtures/modelReplies.json' },
  tag: { type: 'string' },
  'export-requests': { type: 'string' },
} as const;

function selectModel(modelName: string, repliesPath: string): ReplyStore {
  switch (modelName) {
    case 'replay':
      return openReplyStore(repliesPath);
    case 'record':
      return openReplyStore(
        repliesPath,
        createProvider(readProviderSettings(process.env)),
      );
    case 'provider': {
      const provider = createProvider(readProviderSettings(process.env));
      return {
        createLanguageModel: () => createProviderLanguageModel(provider),
        unansweredRequests: [],
      };
    }
    case 'stand-in':
      return {
        createLanguageModel: () => standInLanguageModel,
        unansweredRequests: [],
      };
    default:
      throw new Error(
        `--model must be replay, record, provider or stand-in, not "${modelName}".`,
      );
  }
}

runEntryPoint(async () => {
  const { values: options, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const { createLanguageModel, unansweredRequests } = selectModel(
    options.model,
    options.replies,
  );

  const databaseName = generateDatabaseName('evaluation');
  await createDatabase(databaseName);
  const database = openDatabase(buildDatabaseUrl(databaseName));
  const recordingStore = createFileRecordingStore(
    path.join(tmpdir(), databaseName),
  );
  try {
    await migrateDatabase(database);
    for (const filePath of positionals.length > 0
      ? positionals
      : DEFAULT_CASE_FILES) {
      const results = await evaluateFile(
        { database, recordingStore, createLanguageModel },
        filePath,
        options.tag,
      );
      printReport(`${filePath} (${options.model})`, results);
    }
  } finally {
    await closeDatabase(database);
    await dropDatabase(databaseName);
  }

  if (unansweredRequests.length > 0) {
    console.log(
      `\n${unansweredRequests.length} requests have no stored reply, or one written for another version of the request.`,
    );
  }
  if (options['export-requests']) {
    await writeFile(
      options['export-requests'],
      JSON.stringify(unansweredRequests, null, 2),
    );
  }
});
