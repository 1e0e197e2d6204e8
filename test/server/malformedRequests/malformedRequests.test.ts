import { STATUS_BY_ERROR_CODE } from '@curbnote/common';
import fc from 'fast-check';
import { standInLanguageModel } from '../../../dev/server/standInLanguageModel';
import { listRoutes } from '../../../scripts/openapi/listRoutes';
import { SAMPLE_TRANSCRIPT } from '../../support/recordingHelpers';
import { setUpTestServer } from '../support/setUpTestServer';
import { encodeRequest } from './encodeRequest';
import {
  applyMutation,
  buildMutationArbitrary,
  corruptionArbitrary,
  corruptPayload,
  listFields,
  listRequiredMutations,
} from './mutations';
import { VALID_REQUEST_BUILDERS } from './validRequests';

const SEED = 20270108;
const RUN_COUNT_PER_FIELD = 12;
const RUN_COUNT_PER_PAYLOAD = 15;
/** The confirm route alone gets several hundred requests. */
const PROPERTY_TIMEOUT_MS = 300_000;

const context = setUpTestServer();
let routes;

beforeAll(async () => {
  routes = await listRoutes();
});

beforeEach(async () => {
  // The stand-in quotes its input, so malformed text reaches the filing code.
  for (const method of ['extractNote', 'planSearch', 'answerQuestion']) {
    context.languageModel[method].mockImplementation(
      standInLanguageModel[method],
    );
  }
  context.transcriber.transcribeAudio.mockResolvedValue(SAMPLE_TRANSCRIPT);
  await context.restartServer({ authRateLimitPerMinute: 1_000_000 });
});

async function buildValidRequest(routeName) {
  const user = await context.createUser();
  const request = await VALID_REQUEST_BUILDERS[routeName](context, user);
  const headers = { authorization: `Bearer ${user.token}`, ...request.headers };
  return { ...request, headers };
}

function expectSuccessOrClientError(response) {
  expect(response.statusCode).toBeLessThan(500);
  if (response.statusCode >= 400) {
    expect(STATUS_BY_ERROR_CODE).toHaveProperty([response.json().code]);
  }
}

/**
 * Returns a function that sends `encodeVariant(validRequest)` and checks the
 * response. After a write succeeds, the next variant gets new records.
 */
function createVariantChecker(routeName) {
  let validRequest;
  return async encodeVariant => {
    validRequest ??= await buildValidRequest(routeName);
    const variant = await encodeVariant(validRequest);
    const response = await context.server.inject(variant);
    if (variant.method !== 'GET' && response.statusCode < 400) {
      validRequest = undefined;
    }
    expectSuccessOrClientError(response);
  };
}

test('every route of the server has a valid request to mutate', () => {
  const routeNames = routes.map(route => route.name);

  expect(Object.keys(VALID_REQUEST_BUILDERS).sort()).toEqual(routeNames.sort());
});

describe.each(Object.keys(VALID_REQUEST_BUILDERS))('%s', routeName => {
  test('has a request that sets every field of its schemas', async () => {
    const { schema } = routes.find(route => route.name === routeName);
    const fieldSchemas = {
      ...schema.querystring?.shape,
      ...schema.body?.shape,
    };

    const { query, body } = await buildValidRequest(routeName);

    expect(Object.keys({ ...query, ...body }).sort()).toEqual(
      Object.keys(fieldSchemas).sort(),
    );
  });

  test('accepts the request before it is mutated', async () => {
    const request = await buildValidRequest(routeName);

    const response = await context.server.inject(
      await encodeRequest(routeName, request),
    );

    expect(response.statusCode).toBeLessThan(300);
  });

  test(
    'never answers a malformed field with a server error',
    async () => {
      const checkVariant = createVariantChecker(routeName);
      const fields = listFields(await buildValidRequest(routeName));
      const examples = fields
        .flatMap(listRequiredMutations)
        .map(mutation => [mutation]);

      const property = fc.asyncProperty(
        fc.oneof(...fields.map(buildMutationArbitrary)),
        mutation =>
          checkVariant(request =>
            encodeRequest(routeName, applyMutation(request, mutation)),
          ),
      );

      await fc.assert(property, {
        seed: SEED,
        numRuns: RUN_COUNT_PER_FIELD * fields.length,
        examples,
        unbiased: true,
      });
    },
    PROPERTY_TIMEOUT_MS,
  );

  test(
    'never answers corrupt body bytes with a server error',
    async () => {
      const checkVariant = createVariantChecker(routeName);

      const property = fc.asyncProperty(corruptionArbitrary, corruption =>
        checkVariant(async request => {
          const { payload, ...options } = await encodeRequest(
            routeName,
            request,
          );
          return { ...options, payload: corruptPayload(payload, corruption) };
        }),
      );

      await fc.assert(property, {
        seed: SEED,
        numRuns: RUN_COUNT_PER_PAYLOAD,
        unbiased: true,
      });
    },
    PROPERTY_TIMEOUT_MS,
  );
});
