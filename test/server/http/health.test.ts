import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();

test('GET /health returns 200 when the database answers', async () => {
  const response = await context.createRequester().get('/health');

  expect(response.status).toBe(200);
});
