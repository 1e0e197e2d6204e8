import { createProvider } from '../../server/src/ai/provider';
import { createProviderLanguageModel } from '../../server/src/ai/providerLanguageModel';
import { createProviderTranscriber } from '../../server/src/ai/providerTranscriber';
import { startMockProvider } from '../fakes/mockProvider';
import { AMY_NOTE } from '../support/noteHelpers';
import { getButton, getVisibleText } from './support/actions';
import { dictateHandsFree, waitForRecordedAudio } from './support/capture';
import { confirmNote, getConfirmButton } from './support/filing';
import { expect, signedInTest } from './support/fixtures';

/** The server uses the real provider adapters, with a loopback mock behind them. */
const test = signedInTest.extend({
  spokenNote: [AMY_NOTE, { option: true }],

  mockProvider: async ({ spokenNote: { text, mentions } }, provide) => {
    const mockProvider = await startMockProvider();
    mockProvider.transcription.setHandler(() => ({
      kind: 'json',
      value: { text },
    }));
    mockProvider.chat.setHandler(() => ({ kind: 'json', value: { mentions } }));
    await provide(mockProvider);
    await mockProvider.close();
  },

  adapters: async ({ mockProvider }, provide) => {
    const provider = createProvider(mockProvider.settings);
    await provide({
      languageModel: createProviderLanguageModel(provider),
      transcriber: createProviderTranscriber(provider),
    });
  },
});

async function holdMic(page) {
  await getButton(page, 'Record').hover();
  await page.mouse.down();
  await waitForRecordedAudio(page);
}

test('a recording goes through the provider to a filed fact', async ({
  page,
  api,
  mockProvider,
}) => {
  await holdMic(page);
  await page.mouse.up();
  await confirmNote(page);

  const audioFile = mockProvider.transcription.requests[0].form.get('file');
  expect(audioFile.name).toBe('recording.webm');
  expect(audioFile.size).toBeGreaterThan(0);
  const { data } = await api.get('/clients');
  expect(data.items).toMatchObject([
    { name: 'Amy', facts: [{ key: 'budget', amountCents: 140_000_000 }] },
  ]);
});

test('Retry transcribes a recording after a provider failure', async ({
  page,
  mockProvider,
}) => {
  const failure = { kind: 'error', status: 500 };
  // The adapter retries once by itself.
  mockProvider.transcription.enqueueReplies(failure, failure);
  await dictateHandsFree(page);

  await getButton(page, 'Retry').click();

  await expect(getConfirmButton(page)).toBeVisible();
});

test('sliding away from the mic cancels the recording', async ({ page }) => {
  await holdMic(page);

  await page.mouse.move(40, 500, { steps: 5 });
  await expect(getVisibleText(page, 'Release to cancel')).toBeVisible();
  await page.mouse.up();

  await expect(getButton(page, 'Record')).toBeEnabled();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a recording that a restart cut off is reported', async ({ page }) => {
  await holdMic(page);

  await page.reload();

  await expect(page.getByText('This recording was cut off')).toBeVisible();
});
