import { buildClient } from '../../../fixtures/builders';
import {
  buildMatchedProposal,
  buildNewClientProposal,
} from '../../../fixtures/filingBuilders';
import { confirmProposals, openProposals } from '../../support/filingHelpers';
import { pressButton, pressSheetButton } from '../../support/renderApp';

const amyChen = buildClient({ name: 'Amy Chen' });
const amyPark = buildClient({ name: 'Amy Park' });

function openWithClients(...proposals) {
  return openProposals(proposals, { clients: [amyChen, amyPark] });
}

test('one of several clients can be left out', async () => {
  const { backend } = await openWithClients(
    buildMatchedProposal(amyChen),
    buildNewClientProposal('Tom'),
  );

  await pressButton('Leave out Tom');

  expect(await confirmProposals(backend)).toMatchObject([
    { client: { id: amyChen.id } },
  ]);
});

test('a client that was left out can be included again', async () => {
  const { backend } = await openWithClients(
    buildMatchedProposal(amyChen),
    buildNewClientProposal('Tom'),
  );
  await pressButton('Leave out Tom');

  await pressButton('Include Tom');

  expect(await confirmProposals(backend)).toHaveLength(2);
});

test('a client that the assistant did not propose can be added', async () => {
  const { backend } = await openWithClients(buildMatchedProposal(amyChen));

  await pressSheetButton('Add another client');
  await pressSheetButton(/^Amy Park/);

  expect((await confirmProposals(backend))[1]).toEqual({
    client: { id: amyPark.id },
    factChanges: [],
    tasks: [],
    taskChanges: [],
  });
});

test('adding a client that has a card adds no second card', async () => {
  const { backend } = await openWithClients(buildMatchedProposal(amyChen));

  await pressSheetButton('Add another client');
  await pressSheetButton(/^Amy Chen/);

  expect(await confirmProposals(backend)).toHaveLength(1);
});

test('a client can be chosen when the assistant found nothing', async () => {
  const { backend } = await openWithClients();

  await pressSheetButton('Choose a client');
  await pressSheetButton(/^Amy Park/);

  expect(await confirmProposals(backend)).toMatchObject([
    { client: { id: amyPark.id } },
  ]);
});
