import { PRIVACY_STATEMENTS } from '@curbnote/common';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let response;
let html;

beforeEach(async () => {
  response = await context.createRequester().get('/privacy');
  html = response.body.toString();
});

test('GET /privacy is an HTML page that needs no session', () => {
  expect(response).toMatchObject({
    status: 200,
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });
});

test("it has every statement of the app's Data & privacy screen", () => {
  for (const { title, body } of PRIVACY_STATEMENTS) {
    expect(html).toContain(`<h2>${title}</h2><p>${body}</p>`);
  }
});

test('it explains how to delete an account', () => {
  expect(html).toMatch(/How to delete your account.*Delete account.*DELETE/s);
});

test('it runs no script and refers to no other host', () => {
  expect(html).not.toMatch(/<script|\/\//);
});
