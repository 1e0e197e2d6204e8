import { listClientChoices } from '../../../../src/components/clients/listClientChoices';
import { listMergeCandidateIds } from '../../../../src/screens/clients/listMergeCandidateIds';
import { buildClient, createId } from '../../../fixtures/builders';

const amy = buildClient({ name: 'Amy Chen' });
const ben = buildClient({ name: 'Ben Cheney' });
const carla = buildClient({ name: 'Carla Diaz' });
const clients = [amy, ben, carla];

test('candidates come first, in the given order', () => {
  const candidateIds = [carla.id, ben.id];

  expect(listClientChoices(clients, { query: '', candidateIds })).toEqual([
    { client: carla, sectionTitle: 'Closest matches' },
    { client: ben },
    { client: amy, sectionTitle: 'Other clients' },
  ]);
});

test('unknown and repeated candidate ids add no rows', () => {
  const candidateIds = [createId(), ben.id, ben.id];

  expect(listClientChoices(clients, { query: '', candidateIds })).toHaveLength(
    3,
  );
});

test('the query filters candidates too', () => {
  const options = { query: 'amy', candidateIds: [ben.id] };

  expect(listClientChoices(clients, options)).toEqual([{ client: amy }]);
});

test('the excluded client is omitted even as a candidate', () => {
  const options = {
    query: '',
    candidateIds: [amy.id],
    excludedClientId: amy.id,
  };

  expect(listClientChoices(clients, options)).toEqual([
    { client: ben },
    { client: carla },
  ]);
});

test('merge candidates share a whole word of the name', () => {
  expect(listMergeCandidateIds(clients, 'Mrs. Chén')).toEqual([amy.id]);
});
