import { act, screen } from '@testing-library/react-native';
import { captureTypedNote, completeTask } from '../../../../src/store';
import { saveDraft } from '../../../../src/store/drafts/draftStorage';
import { buildTask } from '../../../fixtures/builders';
import { confirmSignOut, renderMeTab } from '../../support/accountHelpers';
import { advanceAppTime, pressButton } from '../../support/renderApp';
import { silenceWarnings } from '../../support/silenceWarnings';

const task = buildTask();
let backend;
let device;
let sessionManager;

beforeEach(async () => {
  ({ backend, device, sessionManager } = await renderMeTab({ tasks: [task] }));
});

afterEach(() => jest.restoreAllMocks());

async function dispatchOffline(action) {
  backend.isReachable = false;
  await act(() => sessionManager.getState().session.store.dispatch(action));
  await advanceAppTime();
}

test('signing out leads to the sign-in screen', async () => {
  await confirmSignOut();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  ['1 note', captureTypedNote({ text: 'Call Amy' })],
  ['1 task change', completeTask(task)],
  ['1 draft', saveDraft('capture', 'Call A')],
])('the dialog warns of %s that would be lost', async (summary, action) => {
  await dispatchOffline(action);

  await pressButton('Sign out');

  expect(
    screen.getByText(new RegExp(`erases ${summary} that`)),
  ).toBeOnTheScreen();
});

describe('with an unsent note', () => {
  beforeEach(() => dispatchOffline(captureTypedNote({ text: 'Call Amy' })));

  test('stays signed in on Cancel', async () => {
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(screen.queryByText('Lose unsent work?')).toBeNull();
    expect(device.tokenStore.credentials).not.toBeNull();
  });

  test('signs out offline once the agent accepts the loss', async () => {
    silenceWarnings();

    await confirmSignOut();

    expect(device.tokenStore.credentials).toBeNull();
  });
});
