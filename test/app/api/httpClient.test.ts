import axios, { AxiosError } from 'axios';
import { createApi } from '../../../src/api/createApi';
import { getErrorMessage } from '../../../src/api/errors';
import { createFakeBackend } from '../../fakes/fakeBackend';
import { advanceTime, installFakeTimers } from '../support/createTestSession';

const BASE_URL = 'https://api.curbnote.test';
let backend;
let onExpired;

beforeEach(() => {
  installFakeTimers();
  backend = createFakeBackend();
  onExpired = jest.fn();
});

function createTestApi(adapter = backend.adapter) {
  return createApi({
    baseUrl: BASE_URL,
    adapter,
    session: { token: 'secret', onExpired },
  });
}

describe('requests', () => {
  test('carry the bearer token', async () => {
    await createTestApi().getAccount();

    expect(backend.requests[0].token).toBe('secret');
  });

  test('repeat a list parameter without brackets', async () => {
    const adapter = jest.fn(backend.adapter);

    await createTestApi(adapter).listNotes({ status: ['proposed', 'failed'] });

    expect(axios.getUri(adapter.mock.calls[0][0])).toBe(
      `${BASE_URL}/notes?status=proposed&status=failed`,
    );
  });

  test('send an upload as a form with the id before the file', async () => {
    await createTestApi().uploadRecording('recording-id', new Blob(['audio']));

    expect(Object.keys(backend.requests[0].body)).toEqual(['id', 'file']);
    expect(backend.requests[0].body.file).toBeInstanceOf(Blob);
  });

  test.each([
    ['getAccount', 15_000, []],
    ['createNote', 30_000, [{}]],
    ['askQuestion', 30_000, [{}]],
    ['uploadRecording', 120_000, ['recording-id', new Blob([])]],
  ])('time out: %s after %i ms', async (methodName, timeoutMs, args) => {
    backend.delayMs = 200_000;
    const onError = jest.fn();
    createTestApi()
      [methodName](...args)
      .catch(onError);

    await advanceTime(timeoutMs - 1);
    expect(onError).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(onError.mock.calls[0][0].code).toBe('timeout');
  });
});

test('gives the player an authenticated audio source', () => {
  expect(createTestApi().getAudioSource('abc')).toEqual({
    url: `${BASE_URL}/recordings/abc/audio`,
    headers: { Authorization: 'Bearer secret' },
  });
});

describe('errors', () => {
  test('say "No network" when the server is unreachable', async () => {
    backend.isReachable = false;

    await expect(createTestApi().getAccount()).rejects.toMatchObject({
      code: 'no_network',
      message: 'No network',
    });
  });

  test("carry the server's code and message", async () => {
    backend.failOnce('POST /clients', 'invalid_input', 'Enter a name.');

    await expect(
      createTestApi().createClient({ name: '' }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
      message: 'Enter a name.',
    });
  });

  test.each([
    ['session_expired', 1],
    ['wrong_credentials', 0],
  ])('with code %s report an expiry %i times', async (code, callCount) => {
    backend.failOnce('GET /account', code);

    await expect(createTestApi().getAccount()).rejects.toMatchObject({ code });
    expect(onExpired).toHaveBeenCalledTimes(callCount);
  });

  test.each([
    [401, 'gateway_error'],
    [429, 'rate_limited'],
    [502, 'gateway_error'],
  ])("map a proxy's %i page to %s", async (status, code) => {
    const api = createTestApi(async config => {
      const response = { status, data: '<html></html>', headers: {} };
      throw new AxiosError('Request failed', undefined, config, null, response);
    });

    await expect(api.getAccount()).rejects.toMatchObject({ code });
  });

  test("treat a captive portal's page as no network", async () => {
    const api = createTestApi(async () => ({
      status: 200,
      data: '<html></html>',
      headers: {},
    }));

    await expect(api.createNote({})).rejects.toMatchObject({
      code: 'no_network',
    });
  });

  test('never show the agent a technical message', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Try again.',
    );
  });
});
