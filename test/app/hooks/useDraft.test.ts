import { act } from '@testing-library/react-native';
import { useDraft } from '../../../src/hooks/useDraft';
import { useAppSelector } from '../../../src/hooks/useStore';
import { selectRecentNotes } from '../../../src/store';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';
import { renderScreenHook } from '../support/renderScreenHook';
import { silenceWarnings } from '../support/silenceWarnings';

let app;
let draft;

beforeEach(async () => {
  app = await launchHeadlessApp();
  draft = await renderScreenHook(app, useDraft, 'capture');
});

afterEach(() => jest.restoreAllMocks());

async function typeText(text) {
  const [, setText] = draft.result.current;
  act(() => setText(text));
  await advanceTime();
}

test('restores the text after the app is killed', async () => {
  await typeText('Amy wants a');
  draft.unmount();

  await app.launch();
  const { result } = await renderScreenHook(app, useDraft, 'capture');

  expect(result.current[0]).toBe('Amy wants a');
});

test('removes a cleared draft from disk', async () => {
  await typeText('Amy');

  await typeText('');

  expect(app.outboxEntries.size).toBe(0);
});

test('keeps the text on screen when storage fails on write', async () => {
  silenceWarnings();
  app.device.storage.failsWrites = true;

  await typeText('Amy');

  expect(draft.result.current[0]).toBe('Amy');
});

test('re-renders neither another draft nor the recent notes', async () => {
  const onRender = jest.fn();
  await renderScreenHook(app, function useOtherState() {
    onRender(useDraft('question'), useAppSelector(selectRecentNotes));
  });
  onRender.mockClear();

  await typeText('Amy');

  expect(onRender).not.toHaveBeenCalled();
});
