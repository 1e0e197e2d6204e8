import { findMentionedClients } from '../../../server/src/filing/clients/findMentionedClients';
import {
  listMatchingClients,
  matchClient,
} from '../../../server/src/filing/clients/matchClient';

function buildClients(names) {
  return names.map(name => ({ id: `id of ${name}`, name, aliases: [] }));
}

function matchName(name, clientNames, isNewClient = false) {
  return matchClient({ name, isNewClient }, buildClients(clientNames));
}

function getNames(clients) {
  return clients.map(client => client.name);
}

const THIRTY_AMYS = Array.from({ length: 30 }, (_, index) => `Amy ${index}`);

describe('a matched client', () => {
  test.each([
    ["amy's", 'Amy Chen'],
    ['Jose', 'José García'],
    ['Lisa', 'Tom and Lisa Henderson'],
    ['Lisa & Tom', 'Tom and Lisa Henderson'],
    ['the Hendersons', 'Tom and Lisa Henderson'],
    ['hendersons', 'Tom and Lisa Henderson'],
    ['Henderson', 'The Hendersons'],
    ['the Joneses', 'Pat Jones'],
    ['Mrs. Amy Chen', 'Amy Chen'],
    ['Mr. Chen', 'Mr Chen'],
  ])('"%s" is %s', (mention, name) => {
    expect(matchName(mention, [name, 'Omar Haddad'])).toEqual({
      status: 'matched',
      name,
      clientId: `id of ${name}`,
      candidates: [],
      needsReview: false,
      reviewReason: null,
    });
  });

  test('a title with only a surname is flagged', () => {
    expect(matchName('Mr. Chen', ['Amy Chen'])).toMatchObject({
      status: 'matched',
      needsReview: true,
    });
  });

  test('a merged name matches the client that it was merged into', () => {
    const clients = [{ id: 'a', name: 'Amy Chen', aliases: ['Amy Wu'] }];

    expect(
      matchClient({ name: 'Amy Wu', isNewClient: false }, clients),
    ).toMatchObject({ status: 'matched', name: 'Amy Chen' });
  });

  test("a client's name and alias are not namesakes", () => {
    const clients = [{ id: 'a', name: 'Amy Chen', aliases: ['Amy'] }];

    expect(
      matchClient({ name: 'Amy', isNewClient: false }, clients).status,
    ).toBe('matched');
  });

  test('a relative is not a namesake', () => {
    expect(matchName('Amy', ['Amy Chen', 'Amy’s mom']).name).toBe('Amy Chen');
  });

  test('a relative matches the client named that way', () => {
    expect(
      matchName("amy's mom", ['Amy Chen', 'Amy’s mom', "Bob's mom"]),
    ).toMatchObject({ status: 'matched', name: 'Amy’s mom' });
  });
});

test.each([
  ['Amy Chen', 'Amy Park'],
  ['Amy', 'Amy Chen'],
])('"Amy" is ambiguous between %s and %s', (firstName, secondName) => {
  expect(matchName('Amy', [firstName, secondName])).toMatchObject({
    status: 'ambiguous',
    name: 'Amy',
    clientId: null,
    candidates: [{ name: firstName }, { name: secondName }],
  });
});

describe('a new client', () => {
  test.each([
    ['Amy Park', 'Amy Chen'],
    ['Amy Chen', 'Amy'],
    ['Aimee', 'Amy Chen'],
    ['Bob', 'Robert Diaz'],
    ['Kristin', 'Christen Lowe'],
    ['Sam', 'Samantha Ito'],
    ['Williams', 'William Park'],
    ['River', 'Dana Rivers'],
  ])('"%s" has %s as a candidate', (mention, name) => {
    expect(matchName(mention, [name, 'Luis Ortega'])).toMatchObject({
      status: 'new',
      name: mention,
      clientId: null,
      candidates: [{ name }],
      needsReview: true,
    });
  });

  test('a buyer that the note calls new is not matched', () => {
    expect(matchName('Amy', ['Amy Chen'], true)).toMatchObject({
      status: 'new',
      candidates: [{ name: 'Amy Chen' }],
    });
  });

  test.each([
    ["Amy's mom", 'Amy Chen'],
    ['Nora', 'Amy Chen'],
    ['陈美', '王伟'],
  ])('"%s" does not have %s as a candidate', (mention, name) => {
    expect(matchName(mention, [name])).toMatchObject({
      status: 'new',
      candidates: [],
      needsReview: false,
    });
  });

  test('candidates are ordered by how much of the name they share', () => {
    const { candidates } = matchName('Bob Diaz', [
      'Bebe Cole',
      'Robert King',
      'Robert Diaz',
    ]);

    expect(getNames(candidates)).toEqual([
      'Robert Diaz',
      'Robert King',
      'Bebe Cole',
    ]);
  });

  test('there are at most ten candidates', () => {
    expect(matchName('Aimee', THIRTY_AMYS).candidates).toHaveLength(10);
  });
});

test.each([null, ' ', 'Mrs.'])('the name %j is unnamed', name => {
  expect(matchName(name, ['Amy Chen'])).toMatchObject({
    status: 'unnamed',
    name: null,
    clientId: null,
  });
});

test('listMatchingClients returns every namesake', () => {
  expect(listMatchingClients('Amy', buildClients(THIRTY_AMYS))).toHaveLength(
    30,
  );
});

describe('findMentionedClients', () => {
  function findNames(text, clientNames) {
    return getNames(findMentionedClients(text, buildClients(clientNames)));
  }

  test('finds possessives, family forms and names without their accents', () => {
    const names = ['José García', 'Lisa Henderson'];

    expect(findNames('jose’s lender knows the Hendersons', names)).toEqual(
      names,
    );
  });

  test('ignores a name inside another word', () => {
    expect(findNames('a dreamy kitchen', ['Amy Chen'])).toEqual([]);
  });

  test('ignores an initial', () => {
    expect(findNames('wants a pool', ['Amy A. Chen'])).toEqual([]);
  });

  test('ranks a full name first', () => {
    expect(findNames('Amy Park called', ['Amy Chen', 'Amy Park'])).toEqual([
      'Amy Park',
      'Amy Chen',
    ]);
  });

  test('ranks a rare name above one that many clients share', () => {
    expect(
      findNames('will call Nora', ['Will Ames', 'Will Boyd', 'Nora Ito'])[0],
    ).toBe('Nora Ito');
  });
});

test('a new family name starts with a capital', () => {
  expect(matchName('the Garcias', []).name).toBe('The Garcias');
});
