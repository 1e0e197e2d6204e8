import { act } from '@testing-library/react-native';
import { useDraft } from '../../../src/hooks/useDraft';
import { useAppSelector } from '../../../src/hooks/useStore';
import { selectRecentNotes } from '../../../src/store';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp, silenceWarnings } from '../support/headlessApp';
import { renderScreenHook } from '../support/renderScreenHook';

let app;
let draft;

beforeEach(async () => {
  app = await launchHeadlessApp();
  draft = await renderScreenHook(app, useDraft, 'capture');
});

async function typeText(text) {
  const [, setText] = draft.result.current;
  act(() => setText(text));
  await advanceTime();
}

it('restores the text after the app is killed', async () => {
  await typeText('Amy wants a');
  draft.unmount();

  await app.launch();
  const { result } = await renderScreenHook(app, useDraft, 'capture');

  expect(result.current[0]).toBe('Amy wants a');
});

it('removes a cleared draft from disk', async () => {
  await typeText('Amy');

  await typeText('');

  expect(app.outboxEntries.size).toBe(0);
});

it('keeps the text on screen when storage fails on write', async () => {
  const warnSpy = silenceWarnings();
  app.device.storage.failsWrites = true;

  await typeText('Amy');

  expect(draft.result.current[0]).toBe('Amy');
  warnSpy.mockRestore();
});

it('re-renders neither another draft nor the recent notes', async () => {
  const onRender = jest.fn();
  await renderScreenHook(app, function useOtherState() {
    onRender(useDraft('question'), useAppSelector(selectRecentNotes));
  });
  onRender.mockClear();

  await typeText('Amy');

  expect(onRender).not.toHaveBeenCalled();
});
