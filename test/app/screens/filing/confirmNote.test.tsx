import { screen } from '@testing-library/react-native';
import {
  buildClient,
  buildFact,
  buildFactChange,
  buildNote,
  buildProposal,
  createId,
} from '../../../fixtures/builders';
import { buildMatchedProposal } from '../../../fixtures/filingBuilders';
import {
  confirmProposals,
  getConfirmButton,
  openNote,
  openProposals,
  pressConfirm,
} from '../../support/filingHelpers';
import {
  pressButton,
  pressRadioButton,
  pressSheetButton,
  setOnline,
  typeText,
} from '../../support/renderApp';

const CONFIRM_ROUTE = 'POST /notes/:id/confirm';
const NEWER_VERSION = { previousValue: '1.3M', previousVersionId: createId() };
const amyChen = buildClient();

/** Opens a note about Amy Chen, and edits its budget to 1.5M. */
async function openEditedNote() {
  const testSession = await openProposals([buildMatchedProposal(amyChen)], {
    clients: [amyChen],
  });
  await pressButton(/^Edit Budget/);
  await typeText('Value', '1.5M');
  await pressButton('Save');
  return testSession;
}

/** Opens a note about a new client, and reassigns it to Amy Chen. */
async function openReassignedNote() {
  const testSession = await openNote(buildNote(), { clients: [amyChen] });
  await pressSheetButton('Choose existing');
  await pressSheetButton(/^Amy Chen/);
  return testSession;
}

function storeNewerBudget(backend) {
  backend.records.notes[0].proposals[0].factChanges = [
    buildFactChange(NEWER_VERSION),
  ];
}

function confirmStaleProposal(backend) {
  backend.failOnce(CONFIRM_ROUTE, 'stale_proposal');
  return pressConfirm();
}

async function reconnectDevice(device) {
  await setOnline(device, false);
  await setOnline(device, true);
}

test('a double tap confirms once', async () => {
  const { backend } = await openNote(buildNote());
  backend.deferResponseOnce(CONFIRM_ROUTE);

  await pressConfirm();
  await pressConfirm();

  expect(backend.getRequests(CONFIRM_ROUTE)).toHaveLength(1);
});

test('a failed confirm shows why, and keeps the edits', async () => {
  const { backend } = await openEditedNote();
  backend.failureStatus = 500;

  await pressConfirm();

  expect(
    screen.getByText(/^Something went wrong on our side/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1.5M')).toBeOnTheScreen();
});

test('a confirm whose response is lost still ends as saved', async () => {
  const { backend } = await openNote(buildNote());
  backend.dropResponseOnce(CONFIRM_ROUTE);

  await pressConfirm();

  expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
});

test('Confirm needs a connection', async () => {
  const { device } = await openNote(buildNote());

  await setOnline(device, false);

  expect(getConfirmButton()).toBeDisabled();
  expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
});

describe('a background refetch', () => {
  test('keeps the edits, and updates the previous value', async () => {
    const { backend, device } = await openEditedNote();
    storeNewerBudget(backend);

    await reconnectDevice(device);

    expect(screen.getByLabelText(/from 1\.3M to 1\.5M/)).toBeOnTheScreen();
  });

  test('keeps the chosen client', async () => {
    const { backend, device } = await openReassignedNote();
    storeNewerBudget(backend);

    await reconnectDevice(device);

    expect(screen.getByRole('heading', { name: 'Amy Chen' })).toBeOnTheScreen();
  });

  test('disables Confirm while it is in flight', async () => {
    const { backend, device } = await openNote(buildNote());
    backend.deferResponseOnce('GET /notes/:id');

    await reconnectDevice(device);

    expect(getConfirmButton()).toBeDisabled();
  });

  test('disables Confirm after a failure, until Retry succeeds', async () => {
    const { backend, device } = await openNote(buildNote());
    backend.failOnce('GET /notes/:id', 'unavailable');
    await reconnectDevice(device);
    expect(getConfirmButton()).toBeDisabled();

    await pressButton('Retry');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('stale_proposal', () => {
  test('is explained', async () => {
    const { backend } = await openEditedNote();

    await confirmStaleProposal(backend);

    expect(screen.getByText(/your records changed/)).toBeOnTheScreen();
  });

  test('refetches the note, and keeps the edits', async () => {
    const { backend } = await openEditedNote();
    storeNewerBudget(backend);

    await confirmStaleProposal(backend);

    expect(await confirmProposals(backend)).toMatchObject([
      { factChanges: [{ value: '1.5M', ...NEWER_VERSION }] },
    ]);
  });

  test('refetches a reassigned proposal', async () => {
    const { backend } = await openReassignedNote();
    backend.respondOnce('GET /proposals/:id', () =>
      buildProposal({ factChanges: [buildFactChange(NEWER_VERSION)] }),
    );

    await confirmStaleProposal(backend);

    expect(await confirmProposals(backend)).toMatchObject([
      { client: { id: amyChen.id }, factChanges: [NEWER_VERSION] },
    ]);
  });

  test('refetches the previous value of an added fact', async () => {
    const { backend } = await openEditedNote();
    await pressButton('Add a detail for Amy Chen');
    await pressRadioButton('Area');
    await typeText('Value', 'Oakdale');
    await pressButton('Add');
    const area = buildFact({ key: 'area', label: 'Area', value: 'Maplewood' });
    backend.records.clients = [{ ...amyChen, facts: [area] }];

    await confirmStaleProposal(backend);

    expect(
      screen.getByLabelText(/from Maplewood to Oakdale/),
    ).toBeOnTheScreen();
  });

  test('requires a new choice when the chosen client was deleted', async () => {
    const { backend } = await openReassignedNote();
    backend.records.clients = [];

    await confirmStaleProposal(backend);

    expect(screen.getByText('Choose a client first.')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});
