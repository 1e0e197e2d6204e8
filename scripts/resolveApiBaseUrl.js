// Plain JavaScript, because babel.config.js loads it without a compiler.

/** `npm run android` forwards this port from the device to the computer. */
const DEFAULT_DEBUG_API_URL = 'http://localhost:3000';

/**
 * @param {string} variableName
 * @param {string} value
 * @param {string[]} schemes
 * @returns {string} The URL without a trailing slash.
 */
function parseBaseUrl(variableName, value, schemes) {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (
    url === null ||
    !schemes.some(scheme => url.protocol === `${scheme}:`) ||
    url.href !== url.origin + url.pathname
  ) {
    throw new Error(
      `${variableName} must be an ${schemes.join(' or ')} URL without credentials, a query or a fragment, but it is "${value}". See docs/phone-release.md.`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

/**
 * @param {boolean} isRelease
 * @param {Record<string, string | undefined>} environment
 * @returns {string} The API URL to compile into the app.
 */
function resolveApiBaseUrl(isRelease, environment) {
  if (isRelease) {
    return parseBaseUrl(
      'CURBNOTE_API_URL',
      environment.CURBNOTE_API_URL ?? '',
      ['https'],
    );
  }
  return parseBaseUrl(
    'CURBNOTE_DEBUG_API_URL',
    environment.CURBNOTE_DEBUG_API_URL || DEFAULT_DEBUG_API_URL,
    ['http', 'https'],
  );
}

module.exports = { DEFAULT_DEBUG_API_URL, resolveApiBaseUrl };
