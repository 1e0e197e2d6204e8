import { buildWav } from '../../support/buildWav';
import { createRecording } from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';

const context = setUpTestServer();
const audio = buildWav(200);
const size = audio.length;
let user;
let url;

beforeEach(async () => {
  user = await context.createUser();
  const { id } = await createRecording(context, user, { audio });
  url = `/recordings/${id}/audio`;
});

function getRange(range) {
  return context.server.inject({
    url,
    headers: {
      authorization: `Bearer ${user.token}`,
      'accept-encoding': 'gzip',
      range,
    },
  });
}

test('returns the uploaded bytes with their media type', async () => {
  const response = await user.get(url);

  expect(response.headers).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': String(size),
    'content-type': 'audio/wav',
  });
  expect(audio.equals(response.body)).toBe(true);
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=3-150000', 3, 150_000],
  ['bytes=70001-', 70_001, size - 1],
  ['bytes=10-999999', 10, size - 1],
  ['bytes=-5', size - 5, size - 1],
  ['bytes=-999999', 0, size - 1],
])(
  'returns the range %s uncompressed',
  async (range, firstIndex, lastIndex) => {
    const response = await getRange(range);

    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(
      `bytes ${firstIndex}-${lastIndex}/${size}`,
    );
    expect(
      audio.subarray(firstIndex, lastIndex + 1).equals(response.rawPayload),
    ).toBe(true);
  },
);

test.each([`bytes=${size}-`, 'bytes=9-3', 'bytes=-0'])(
  'refuses the unsatisfiable range %s',
  async range => {
    const response = await getRange(range);

    expect(response.statusCode).toBe(416);
    expect(response.headers['content-range']).toBe(`bytes */${size}`);
  },
);

test.each(['bytes=0-1,5-6', 'seconds=1-2', 'bytes=-'])(
  'returns the whole file for the range %s',
  async range => {
    const response = await getRange(range);

    expect(response.statusCode).toBe(200);
    expect(response.rawPayload).toHaveLength(size);
  },
);

test("returns 404 for another user's recording", async () => {
  const otherUser = await context.createUser();

  expect((await otherUser.get(url)).status).toBe(404);
});

test('returns 401 without a token', async () => {
  expect((await context.createRequester().get(url)).status).toBe(401);
});
