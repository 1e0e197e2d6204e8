import { idSchema, instantInputSchema } from '@curbnote/common';
import fc from 'fast-check';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';

/** PostgreSQL rejects a NUL character in text, and a lone surrogate in JSON. */
export const UNSTORABLE_TEXTS = ['\0', '\ud800'];

export const textArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...UNSTORABLE_TEXTS,
      '\udc00\ud800',
      '',
      ' \r\n\t',
      '\u200b\u0301\u202e',
      // Each of these characters becomes 18 under Unicode normalization.
      '\ufdfa'.repeat(50),
      '\'"\\',
      '%_&|!:*(',
      '%00',
      '%ED%A0%80',
      '../',
      '__proto__',
      'constructor',
      'e999',
      '9'.repeat(12),
      '9'.repeat(400),
      ' in 99999999999 years ',
      'x'.repeat(4000),
      'x'.repeat(70_000),
    ),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

const numberArbitrary = fc.constantFrom(
  -1,
  0,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  2 ** 63,
  Number.MAX_VALUE,
);

const idArbitrary = fc.oneof(
  fc.uuid(),
  fc.constantFrom(
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    'gggggggg-gggg-gggg-gggg-gggggggggggg',
    'undefined',
  ),
);

const instantArbitrary = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '2200-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  '2027-02-30T10:00:00Z',
  '2027-01-15T23:59:60Z',
  '2027-01-15T10:00:00+23:59',
  `2027-01-15T10:00:00.${'9'.repeat(200)}Z`,
  '2027-01-15T10:00',
  'infinity',
);

const timeZoneArbitrary = fc.constantFrom(
  'Mars/Olympus_Mons',
  'Etc/Unknown',
  'Etc/GMT-14',
  'america/new_york',
  'EST5EDT',
  'Factory',
  'local',
  'UTC+3',
  '+05:30',
);

export const jsonValueArbitrary = fc.oneof(
  fc.constantFrom(null, true, [], {}),
  textArbitrary,
  numberArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of the format of `validValue`, some of which pass the validation. */
export function selectSimilarArbitrary(validValue) {
  if (typeof validValue === 'number') {
    return numberArbitrary;
  }
  if (validValue === TEST_TIME_ZONE) {
    return timeZoneArbitrary;
  }
  if (idSchema.safeParse(validValue).success) {
    return idArbitrary;
  }
  if (instantInputSchema.safeParse(validValue).success) {
    return instantArbitrary;
  }
  return textArbitrary;
}

/** Returns a huge number, an unknown time zone or a bad id, by the format of `validValue`. */
export function listInvalidReplacements(validValue) {
  if (typeof validValue === 'number') {
    return [2 ** 31, Number.MAX_VALUE];
  }
  if (validValue === TEST_TIME_ZONE) {
    return ['Mars/Olympus_Mons'];
  }
  return idSchema.safeParse(validValue).success ? ['not-an-id'] : [];
}
