import { randomUUID } from 'node:crypto';
import { TEST_TIME_ZONE } from '../../fakes/fakeClock';

export const TEST_PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the response, whose `requester` sends its token. */
async function postSignIn(context, url, body) {
  const response = await context.createRequester().post(url, body);
  return {
    ...response,
    requester: context.createRequester(response.body.token),
  };
}

export function postSignUp(context, email, password = TEST_PASSWORD) {
  const body = { email, password, timezone: TEST_TIME_ZONE };
  return postSignIn(context, '/auth/signup', body);
}

export function postLogin(context, email, password = TEST_PASSWORD) {
  return postSignIn(context, '/auth/login', { email, password });
}

export function postCodeRequest(context, email) {
  return context.createRequester().post('/auth/code/request', { email });
}

export function postCode(context, email, code) {
  const body = { email, code, timezone: TEST_TIME_ZONE };
  return postSignIn(context, '/auth/code/verify', body);
}

/** Returns the code that the mailer was given. */
export async function requestCode(context, email) {
  await postCodeRequest(context, email);
  return context.mailer.sendSignInCode.mock.lastCall[1];
}

export async function signInWithCode(context, email) {
  return postCode(context, email, await requestCode(context, email));
}

/** Sends `requestCount` requests at once; returns their statuses, sorted. */
export async function collectStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => sendRequest()),
  );
  return responses.map(response => response.status).sort();
}
