import { createConfiguredAdapters } from '../../dev/server/configuredAdapters';

const PROVIDER_VARIABLES = {
  AI_BASE_URL: 'https://provider.example/v1',
  AI_API_KEY: 'key',
  AI_MODEL: 'chat-model',
  AI_TRANSCRIPTION_MODEL: 'speech-model',
};
const SMTP_VARIABLES = {
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'sign-in@curbnote.example',
};

test.each([
  ['no variable', {}, []],
  ['blank variables', { AI_API_KEY: '', SMTP_URL: ' ' }, []],
  ['AI_*', PROVIDER_VARIABLES, ['languageModel', 'transcriber']],
  ['SMTP_URL', SMTP_VARIABLES, ['mailer']],
])('selects the real adapters for %s', (_name, environment, expectedNames) => {
  expect(Object.keys(createConfiguredAdapters(environment))).toEqual(
    expectedNames,
  );
});

test('names the variable that an incomplete provider configuration lacks', () => {
  expect(() =>
    createConfiguredAdapters({ ...PROVIDER_VARIABLES, AI_BASE_URL: '' }),
  ).toThrow('AI_BASE_URL is required.');
});
