import { getFactIdentity } from '@curbnote/common';

test.each(['budget', 'timing', 'area'])(
  '%s is one fact, whatever its label',
  key => {
    expect(getFactIdentity({ key, label: 'First' })).toBe(
      getFactIdentity({ key, label: 'Second' }),
    );
  },
);

test.each([
  ['Pool', 'POOL'],
  ['School district', '  school   district '],
  ['Café nearby', 'cafe nearby'],
  ['Wife’s phone', "wife's phone"],
])('the labels %j and %j are one fact', (firstLabel, secondLabel) => {
  expect(getFactIdentity({ key: 'other', label: firstLabel })).toBe(
    getFactIdentity({ key: 'other', label: secondLabel }),
  );
});

test('one label is one fact across preference and other', () => {
  expect(getFactIdentity({ key: 'preference', label: 'Pool' })).toBe(
    getFactIdentity({ key: 'other', label: 'Pool' }),
  );
});

test('different labels are different facts', () => {
  expect(getFactIdentity({ key: 'preference', label: 'Pool' })).not.toBe(
    getFactIdentity({ key: 'preference', label: 'Garage' }),
  );
});

test('a free label does not collide with a fixed key', () => {
  expect(getFactIdentity({ key: 'other', label: 'Area' })).not.toBe(
    getFactIdentity({ key: 'area', label: 'Area' }),
  );
});
