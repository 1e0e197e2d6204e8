import fc from 'fast-check';
import { listClientNames } from '../../../server/src/clients/nameQueries';
import { findMentionedClients } from '../../../server/src/filing/clients/findMentionedClients';
import { matchClient } from '../../../server/src/filing/clients/matchClient';
import { buildMention, proposeNote } from '../../support/noteHelpers';
import {
  createClient,
  mergeClient,
  readUserRows,
} from '../support/recordHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser();
});

function listClients(filter) {
  return listClientNames(context.database, user.id, filter);
}

async function listNamesIn(text) {
  const clients = await listClients({ texts: [text] });
  return clients.map(client => client.name);
}

test("reads only the user's clients that share a word with the text", async () => {
  await createClient(user, 'Amy Chen');
  await createClient(user, 'Bob Ortiz');
  await createClient(await context.createUser(), 'Amy Park');

  expect(await listNamesIn("call amy's lender")).toEqual(['Amy Chen']);
});

test('finds a renamed client by the new name only', async () => {
  const client = await createClient(user, 'Amy');

  await user.patch(`/clients/${client.id}`, { name: 'Dana' });

  expect(await listNamesIn('Dana')).toEqual(['Dana']);
  expect(await listNamesIn('Amy')).toEqual([]);
});

test('finds the target of a merge by its alias', async () => {
  const target = await createClient(user, 'Amy Chen');

  await mergeClient(user, await createClient(user, 'Aimee'), target);

  expect(await listClients({ texts: ['Aimee'] })).toEqual([
    { id: target.id, name: 'Amy Chen', aliases: ['Aimee'] },
  ]);
});

test("erases the keys of a deleted client's name", async () => {
  const client = await createClient(user, 'Amy Chen');

  await user.delete(`/clients/${client.id}`);

  expect((await readUserRows(context, user)).client_name_keys).toEqual([]);
});

test('reads a client by id when its name has no word', async () => {
  const { id } = await createClient(user, '🏠');

  expect(await listClients({ clientIds: [id] })).toMatchObject([{ id }]);
});

test('a note suggests a client whose name only sounds like its own', async () => {
  const { id } = await createClient(user, 'Catherine Ortiz');

  const note = await proposeNote(context, user, {
    text: 'Kathryn is just looking',
    mentions: [buildMention({ name: 'Kathryn' })],
  });

  expect(note.proposals[0].clientMatch.candidates).toMatchObject([{ id }]);
});

describe('compared with reading every client', () => {
  const NAMES = [
    'Amy Chen',
    'Amy Park',
    "Amy's mom",
    'Aimee Chenoweth',
    'Bo Li',
    'Catherine Jones',
    'Dr. José García',
    'John Williams',
    "Mary-Kate O'Neil",
    'The Hendersons',
    'Tom and Lisa Henderson',
    'William Park',
    '王芳',
  ];
  const WORDS = [
    ...NAMES.flatMap(name => name.split(' ')),
    ...'amys Bill Bob Cat Jon Joneses JOSE Kathy oneil Parks Thomas Zed'.split(
      ' ',
    ),
  ];
  const phraseArbitrary = fc
    .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
    .map(words => words.join(' '));
  let allClients;

  beforeEach(async () => {
    const clients = await Promise.all(
      NAMES.map(name => createClient(user, name)),
    );
    allClients = await listClients({ clientIds: clients.map(({ id }) => id) });
  });

  function checkPhrases(check) {
    return fc.assert(fc.asyncProperty(phraseArbitrary, check), {
      seed: 1,
      numRuns: 300,
    });
  }

  test('the same clients are mentioned', () =>
    checkPhrases(async text => {
      const clients = await listClients({ texts: [text] });

      expect(findMentionedClients(text, clients)).toEqual(
        findMentionedClients(text, allClients),
      );
    }));

  test('a name has the same match and suggestions', () =>
    checkPhrases(async name => {
      const clients = await listClients({ similarNames: [name] });

      const mention = { name, isNewClient: false };
      expect(matchClient(mention, clients)).toEqual(
        matchClient(mention, allClients),
      );
    }));
});
