import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import {
  readConfiguration,
  readListenerSettings,
  readProviderSettings,
  readRateLimitSettings,
  readSmtpSettings,
} from '../../server/src/configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://curbnote:secret@database.example.com/curbnote',
  RECORDINGS_DIRECTORY: '/var/lib/curbnote/recordings',
  SMTP_URL: 'smtps://user:secret@smtp.example.com:465',
  MAIL_FROM: 'Curbnote <sign-in@example.com>',
  AI_BASE_URL: 'https://provider.example.com/v1',
  AI_API_KEY: 'api-key',
  AI_MODEL: 'chat-model',
  AI_TRANSCRIPTION_MODEL: 'speech-model',
};

test('the required variables are enough, and the rest have defaults', () => {
  expect(readConfiguration(REQUIRED_VARIABLES)).toEqual({
    storage: {
      databaseUrl: REQUIRED_VARIABLES.DATABASE_URL,
      recordingsDirectory: REQUIRED_VARIABLES.RECORDINGS_DIRECTORY,
    },
    listener: { host: '127.0.0.1', port: 3000, trustProxy: false },
    smtp: {
      url: REQUIRED_VARIABLES.SMTP_URL,
      from: REQUIRED_VARIABLES.MAIL_FROM,
    },
    provider: {
      baseUrl: REQUIRED_VARIABLES.AI_BASE_URL,
      apiKey: 'api-key',
      model: 'chat-model',
      transcriptionModel: 'speech-model',
      omitStoreField: false,
    },
    rateLimits: { authRateLimitPerMinute: 300, aiRateLimitPerMinute: 120 },
  });
});

test('one error names every missing variable', () => {
  const lines = Object.keys(REQUIRED_VARIABLES).map(
    name => `${name} is required.`,
  );

  expect(() => readConfiguration({})).toThrow(new Error(lines.join('\n')));
});

test('a blank variable counts as unset', () => {
  const environment = { ...REQUIRED_VARIABLES, AI_API_KEY: ' ', HOST: '' };

  expect(() => readConfiguration(environment)).toThrow(
    new Error('AI_API_KEY is required.'),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@host/name', 'a postgres:// URL'],
  ['SMTP_URL', 'smtp.example.com:587', 'an smtp:// or smtps:// URL'],
  ['SMTP_URL', 'smtp://', 'an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Curbnote', 'an email address, or a name and <address>'],
  ['AI_BASE_URL', 'provider.example.com', 'an https:// or http:// URL'],
  ['AI_OMIT_STORE_FIELD', 'maybe', 'true or false'],
  ['PORT', 'http', 'an integer from 0 to 65535'],
  ['PORT', '65536', 'an integer from 0 to 65535'],
  [
    'TRUST_PROXY',
    '10.0.0.1, nginx',
    'true, false, or a comma-separated list of IP addresses and CIDR ranges',
  ],
  ['AUTH_RATE_LIMIT_PER_MINUTE', '0', 'a positive integer'],
  ['AI_RATE_LIMIT_PER_MINUTE', '1.5', 'a positive integer'],
])(
  '%s=%s is rejected by name, without its value',
  (name, value, expectedForm) => {
    expect(() =>
      readConfiguration({ ...REQUIRED_VARIABLES, [name]: value }),
    ).toThrow(new Error(`${name} must be ${expectedForm}.`));
  },
);

test.each([
  ['TRUE', true],
  ['0', false],
  ['10.0.0.0/8, ::1,loopback', ['10.0.0.0/8', '::1', 'loopback']],
])('TRUST_PROXY=%s is read as %j', (value, expected) => {
  expect(readListenerSettings({ TRUST_PROXY: value }).trustProxy).toEqual(
    expected,
  );
});

test('AI_OMIT_STORE_FIELD sets omitStoreField', () => {
  const environment = { ...REQUIRED_VARIABLES, AI_OMIT_STORE_FIELD: 'true' };

  expect(readProviderSettings(environment).omitStoreField).toBe(true);
});

test('the rate limits are read without the other variables', () => {
  expect(readRateLimitSettings({ AI_RATE_LIMIT_PER_MINUTE: ' 5 ' })).toEqual({
    authRateLimitPerMinute: 300,
    aiRateLimitPerMinute: 5,
  });
});

test('a part reports only its own variables', () => {
  expect(() => readSmtpSettings({ SMTP_URL: 'smtp://localhost:1025' })).toThrow(
    new Error('MAIL_FROM is required.'),
  );
});

test('the examples in .env.example are valid', () => {
  const example = readFileSync(
    path.join(PROJECT_DIRECTORY, '.env.example'),
    'utf8',
  );
  const completedExample = example
    .replace(/^# (?=[A-Z_]+=)/gm, '')
    .replaceAll('=\n', '=value\n');

  expect(() => readConfiguration(parseEnv(completedExample))).not.toThrow();
});
