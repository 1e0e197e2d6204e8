import { STATUS_BY_ERROR_CODE } from '@curbnote/common';
import { AxiosError, CanceledError } from 'axios';
import { buildNote, buildProposal, buildUser } from '../fixtures/builders';
import { createFakeRoutes, ErrorResponse } from './fakeRoutes';

const ID_SEGMENT = /(?<=^\/(?:notes|proposals|clients|facts|tasks)\/)[^/]+/;

function parseRequest({ method, url, params, data, headers }) {
  return {
    route: `${method.toUpperCase()} ${url.replace(ID_SEGMENT, ':id')}`,
    id: url.match(ID_SEGMENT)?.[0],
    query: params ?? {},
    body:
      data instanceof FormData
        ? Object.fromEntries(data)
        : data && JSON.parse(data),
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function createResponseError({ code, message, headers }, config) {
  const data = JSON.stringify({ code, message });
  const response = {
    status: STATUS_BY_ERROR_CODE[code],
    data,
    headers,
    config,
  };
  return new AxiosError(message, undefined, config, undefined, response);
}

/** An in-memory API with canned responses. `adapter` is its axios transport. */
export function createFakeBackend({
  user = buildUser(),
  clients = [],
  tasks = [],
  notes = [],
  facts = [],
  proposals = [buildProposal()],
  transcript = buildNote().text,
} = {}) {
  const records = {
    user,
    clients: [...clients],
    tasks: [...tasks],
    notes: [...notes],
    facts: [...facts],
    proposals,
    transcript,
  };
  const handlers = createFakeRoutes(records);
  /** Each wraps the handler for one request to its route. */
  const interceptors = [];

  function interceptOnce(route, intercept) {
    interceptors.push({ route, intercept });
  }

  async function handleRequest(request) {
    if (backend.failureStatus === 500) {
      throw new ErrorResponse(
        'internal_error',
        'Something went wrong on our side. Try again.',
      );
    }
    if (backend.failureStatus === 401 && request.token !== undefined) {
      throw new ErrorResponse(
        'session_expired',
        'Your session has expired. Sign in again.',
      );
    }
    const runHandler = () => handlers[request.route](request);
    const index = interceptors.findIndex(
      ({ route }) => route === request.route,
    );
    return index === -1
      ? runHandler()
      : interceptors.splice(index, 1)[0].intercept(request, runHandler);
  }

  async function sendResponse(config) {
    if (!backend.isReachable) {
      throw createNetworkError();
    }
    const request = parseRequest(config);
    backend.requests.push(request);
    config.onUploadProgress?.({ progress: 0.5 });
    if (backend.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, backend.delayMs));
    }
    try {
      const data = JSON.stringify(await handleRequest(request));
      return {
        status: data === undefined ? 204 : 200,
        data,
        headers: {},
        config,
      };
    } catch (error) {
      throw error instanceof ErrorResponse
        ? createResponseError(error, config)
        : error;
    }
  }

  const backend = {
    records,
    requests: [],
    delayMs: 0,
    /** 500 fails every request, and 401 every request that has a token. */
    failureStatus: null,
    isReachable: true,

    getRequests: route =>
      backend.requests.filter(request => request.route === route),
    setHandler: (route, handler) => {
      handlers[route] = handler;
    },
    respondOnce: (route, handler) =>
      interceptOnce(route, request => handler(request)),
    failOnce: (route, code, message, headers) =>
      interceptOnce(route, () => {
        throw new ErrorResponse(code, message, headers);
      }),
    /** The next request is committed, and then the connection drops. */
    dropResponseOnce: route =>
      interceptOnce(route, (_request, runHandler) => {
        runHandler();
        throw createNetworkError();
      }),
    /** The next response is computed at once and sent when the returned function is called. */
    deferResponseOnce: route => {
      let releaseResponse;
      const released = new Promise(resolve => {
        releaseResponse = resolve;
      });
      interceptOnce(route, async (_request, runHandler) => {
        const body = runHandler();
        await released;
        return body;
      });
      return releaseResponse;
    },
    adapter: config =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener('abort', () =>
          reject(new CanceledError()),
        );
        sendResponse(config).then(resolve, reject);
      }),
  };
  return backend;
}
