import { createReviewFlag } from '@curbnote/common';
import { screen } from '@testing-library/react-native';
import {
  buildClient,
  buildClientMatch,
  buildFact,
  buildFactChange,
  buildProposal,
} from '../../../fixtures/builders';
import {
  buildMatchedProposal,
  buildUnnamedProposal,
} from '../../../fixtures/filingBuilders';
import {
  confirmProposals,
  getConfirmButton,
  openProposals,
} from '../../support/filingHelpers';
import {
  pressButton,
  pressRadioButton,
  pressSheetButton,
  typeText,
} from '../../support/renderApp';

const amyChen = buildClient({ name: 'Amy Chen' });
const amyPark = buildClient({
  name: 'Amy Park',
  facts: [buildFact({ value: '900K' })],
});

function openWithClients(...proposals) {
  return openProposals(proposals, { clients: [amyChen, amyPark] });
}

function openMatch(fields) {
  return openWithClients(
    buildProposal({ clientMatch: buildClientMatch(fields) }),
  );
}

async function reassignToAmyPark() {
  await pressSheetButton('Change client Amy Chen');
  await pressSheetButton(/^Amy Park/);
}

describe('a new client', () => {
  test('is offered, and Confirm says that it creates her', async () => {
    await openMatch({ status: 'new', name: 'Amy' });

    expect(screen.getByText('New client: Amy?')).toBeOnTheScreen();
    expect(getConfirmButton()).toHaveAccessibleName(
      'Create Amy and confirm all',
    );
  });

  test('is created under a corrected name', async () => {
    const { backend } = await openMatch({ status: 'new', name: 'Pria' });

    await pressButton('Edit name');
    await typeText('Name', 'Priya Nair');
    await pressButton('Save');

    expect(await confirmProposals(backend)).toMatchObject([
      { client: { name: 'Priya Nair' } },
    ]);
  });

  test('with a candidate is created only once the agent chooses Create', async () => {
    await openMatch({ status: 'new', name: 'Aimee', candidates: [amyChen] });
    expect(getConfirmButton()).toBeDisabled();

    await pressRadioButton('Create Aimee');

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('an ambiguous name', () => {
  const match = { status: 'ambiguous', candidates: [amyChen, amyPark] };

  test('cannot be confirmed', async () => {
    await openMatch(match);

    expect(getConfirmButton()).toBeDisabled();
    expect(screen.getByText('Choose a client first.')).toBeOnTheScreen();
  });

  test('shows what distinguishes the candidates', async () => {
    await openMatch(match);

    expect(screen.getByText('900K · Updated just now')).toBeOnTheScreen();
  });

  test('is filed under the chosen candidate', async () => {
    const { backend } = await openMatch(match);

    await pressButton(/^Amy Park/);

    expect(await confirmProposals(backend)).toMatchObject([
      { client: { id: amyPark.id } },
    ]);
  });
});

describe('an unnamed proposal', () => {
  test('with a fact requires a client', async () => {
    await openWithClients(buildUnnamedProposal());

    expect(screen.getByText('Who is this about?')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('with only tasks is filed without a client', async () => {
    const { backend } = await openWithClients(
      buildUnnamedProposal({ factChanges: [] }),
    );

    expect(await confirmProposals(backend)).toMatchObject([{ client: null }]);
  });
});

test('a flagged match shows its reason', async () => {
  const reason = 'Is Mr. Chen the same as Amy Chen?';

  await openMatch({
    ...buildMatchedProposal(amyChen).clientMatch,
    ...createReviewFlag(reason),
  });

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

describe('reassigning', () => {
  let backend;

  beforeEach(async () => {
    ({ backend } = await openWithClients(buildMatchedProposal(amyChen)));
  });

  test('shows the proposal as recomputed for the chosen client', async () => {
    const factChanges = [buildFactChange({ previousValue: '900K' })];
    backend.respondOnce('GET /proposals/:id', () =>
      buildMatchedProposal(amyPark, { factChanges }),
    );

    await reassignToAmyPark();

    expect(backend.getRequests('GET /proposals/:id')[0].query).toEqual({
      clientId: amyPark.id,
    });
    expect(screen.getByLabelText(/from 900K to 1\.4M/)).toBeOnTheScreen();
  });

  test('keeps the agent’s edits', async () => {
    await pressButton(/^Edit Budget/);
    await typeText('Value', '1.5M');
    await pressButton('Save');
    await pressButton('Remove Call Amy');

    await reassignToAmyPark();

    expect(await confirmProposals(backend)).toMatchObject([
      {
        client: { id: amyPark.id },
        factChanges: [{ value: '1.5M' }],
        tasks: [],
      },
    ]);
  });

  test('disables Confirm until the proposal is recomputed', async () => {
    backend.deferResponseOnce('GET /proposals/:id');

    await reassignToAmyPark();

    expect(getConfirmButton()).toBeDisabled();
  });

  test('says that the client is unchanged when it fails', async () => {
    backend.failOnce('GET /proposals/:id', 'unavailable', 'Try again soon.');

    await reassignToAmyPark();

    expect(
      screen.getByText('Couldn’t change the client. Try again soon.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Amy Chen' })).toBeOnTheScreen();
  });
});
