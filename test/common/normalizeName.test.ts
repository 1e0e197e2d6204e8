import { findTitles, normalizeName } from '@curbnote/common';

test.each([
  ['  AMY \t Chen ', ['amy', 'chen']],
  ['amy’s', ['amy']],
  ["Chris'", ['chris']],
  ['José García', ['jose', 'garcia']],
  ['Søren Łukasz', ['soren', 'lukasz']],
  ['Dr. Chen', ['chen']],
  ['Tom & Lisa', ['tom', 'lisa']],
  ['the Henderson family', ['henderson']],
  ["Mary-Kate O'Shea", ['mary', 'kate', 'oshea']],
  ['陈美 🎉', ['陈美']],
  ['?!', []],
])('"%s" has the tokens %j', (name, expected) => {
  expect(normalizeName(name)).toEqual(expected);
});

test('findTitles returns the titles that normalizeName drops', () => {
  expect(findTitles('Mr. and Mrs. Chen')).toEqual(['mr', 'mrs']);
});
