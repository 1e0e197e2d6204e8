import { transformFileSync } from '@babel/core';
import { resolveApiBaseUrl } from '../../scripts/resolveApiBaseUrl';

const RELEASE_URL = 'https://api.example.com';

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  test('uses the dev API even when the release URL is set', () => {
    expect(resolveApiBaseUrl(false, { CURBNOTE_API_URL: RELEASE_URL })).toBe(
      'http://localhost:3000',
    );
  });

  test('accepts an http URL for a physical phone', () => {
    const environment = { CURBNOTE_DEBUG_API_URL: 'http://laptop.local:3000' };
    expect(resolveApiBaseUrl(false, environment)).toBe(
      'http://laptop.local:3000',
    );
  });
});

describe('a release build', () => {
  test.each([
    [RELEASE_URL, RELEASE_URL],
    [' HTTPS://API.example.com/ ', RELEASE_URL],
    ['https://example.com:8443/api/', 'https://example.com:8443/api'],
  ])('reads "%s" as %s', (value, expected) => {
    expect(resolveApiBaseUrl(true, { CURBNOTE_API_URL: value })).toBe(expected);
  });

  test.each([
    undefined,
    '',
    'api.example.com',
    'http://api.example.com',
    'https://user:secret@api.example.com',
    'https://api.example.com/?key=1',
  ])('rejects %j', value => {
    expect(() => resolveApiBaseUrl(true, { CURBNOTE_API_URL: value })).toThrow(
      'CURBNOTE_API_URL must be an https URL',
    );
  });

  test('does not compile without a URL', () => {
    jest.replaceProperty(process, 'env', {});
    expect(() =>
      transformFileSync('src/config.ts', { envName: 'production' }),
    ).toThrow('CURBNOTE_API_URL must be an https URL');
  });
});
