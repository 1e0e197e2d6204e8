import { TEST_NOW, TEST_TIME_ZONE } from '../../fakes/fakeClock';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
let user;

beforeEach(async () => {
  user = await context.createUser({ aiNoticeAckAt: null });
});

test.each([
  [{}, {}],
  [{ timezone: 'America/New_York' }, { timezone: 'America/New_York' }],
  [{ currency: ' cad ' }, { currency: 'CAD' }],
  [{ aiNoticeAcknowledged: true }, { aiNoticeAckAt: TEST_NOW }],
  [{ email: 'other@example.com', passwordHash: 'hash' }, {}],
])('PATCH /account with %j changes only %j', async (body, expectedChanges) => {
  const { body: previousAccount } = await user.get('/account');

  const response = await user.patch('/account', body);

  expect(response.body).toEqual({ ...previousAccount, ...expectedChanges });
  expect((await user.get('/account')).body).toEqual(response.body);
});

test("PATCH /account leaves another user's settings unchanged", async () => {
  const otherUser = await context.createUser();

  await user.patch('/account', { timezone: 'UTC' });

  expect((await otherUser.get('/account')).body.timezone).toBe(TEST_TIME_ZONE);
});

test('a repeated acknowledgment keeps the time of the first', async () => {
  await user.patch('/account', { aiNoticeAcknowledged: true });
  context.clock.advanceTime(1000);

  const response = await user.patch('/account', { aiNoticeAcknowledged: true });

  expect(response.body.aiNoticeAckAt).toBe(TEST_NOW);
});

test.each([
  [{ timezone: 'Mars/Olympus' }, 'That time zone is not recognized.'],
  [{ currency: 'dollars' }, 'Use a three-letter currency code, such as USD.'],
  [
    { aiNoticeAcknowledged: false },
    'The field "aiNoticeAcknowledged" must be true.',
  ],
])('PATCH /account rejects %j', async (body, message) => {
  const response = await user.patch('/account', body);

  expect(response.body).toEqual({ code: 'invalid_input', message });
});

test.each(['/notes', '/recordings', '/questions'])(
  'POST %s is refused until the AI notice is acknowledged',
  async url => {
    expect(await user.post(url, {})).toMatchObject({
      status: 403,
      body: { code: 'notice_required' },
    });
  },
);
