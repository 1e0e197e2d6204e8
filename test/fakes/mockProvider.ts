import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { ProviderSettings } from '../../server/src/ai/provider';

type MockReply =
  /** Chat: the structured reply. Transcription: the body, `{ text }`. */
  | { kind: 'json'; value: unknown }
  /** Chat only: a raw assistant message. */
  | {
      kind: 'message';
      content: string | null;
      refusal?: string;
      finishReason?: string;
    }
  | { kind: 'error'; status: number; retryAfterSec?: number; message?: string }
  /** Status 200 with a body that is not JSON. */
  | { kind: 'malformed' }
  /** No response at all. */
  | { kind: 'hang' }
  /** The headers, and a body that never ends. */
  | { kind: 'hang_body' }
  | { kind: 'disconnect' };

export type ChatRequest = {
  headers: IncomingHttpHeaders;
  rawBody: string;
  body: {
    model: string;
    messages: { role: string; content: string }[];
    response_format: { json_schema: { name: string } };
  };
};

type TranscriptionRequest = {
  headers: IncomingHttpHeaders;
  form: FormData;
};

type ReplyHandler<Request> = (
  request: Request,
) => MockReply | Promise<MockReply>;

/** Queued replies are used first, then the handler, which starts as a 500. */
class MockEndpoint<Request> {
  /** Oldest first. A long run can empty it to free memory. */
  readonly requests: Request[] = [];
  private readonly queuedReplies: MockReply[] = [];
  private handler: ReplyHandler<Request> = () => ({
    kind: 'error',
    status: 500,
  });

  enqueueReplies(...replies: MockReply[]): void {
    this.queuedReplies.push(...replies);
  }

  setHandler(handler: ReplyHandler<Request>): void {
    this.handler = handler;
  }

  async handleRequest(request: Request): Promise<MockReply> {
    this.requests.push(request);
    return this.queuedReplies.shift() ?? this.handler(request);
  }
}

export type MockProvider = {
  /** Pass to `createProvider`. */
  settings: ProviderSettings;
  chat: MockEndpoint<ChatRequest>;
  transcription: MockEndpoint<TranscriptionRequest>;
  close: () => Promise<void>;
};

function writeReply(response: ServerResponse, reply: MockReply): void {
  response.setHeader('content-type', 'application/json');
  switch (reply.kind) {
    case 'json':
      response.end(JSON.stringify(reply.value));
      break;
    case 'message': {
      const { content, refusal = null, finishReason = 'stop' } = reply;
      const message = { role: 'assistant', content, refusal };
      const choices = [{ index: 0, message, finish_reason: finishReason }];
      response.end(JSON.stringify({ object: 'chat.completion', choices }));
      break;
    }
    case 'error': {
      const { status, retryAfterSec = 0, message = 'mock error' } = reply;
      response.writeHead(status, { 'retry-after': String(retryAfterSec) });
      response.end(JSON.stringify({ error: { message } }));
      break;
    }
    case 'malformed':
      response.end('{"choices": [');
      break;
    case 'hang_body':
      response.write('{');
      break;
    case 'disconnect':
      response.destroy();
      break;
    case 'hang':
      break;
  }
}

/** Starts an OpenAI-compatible server on a free loopback port. */
export async function startMockProvider(): Promise<MockProvider> {
  const chat = new MockEndpoint<ChatRequest>();
  const transcription = new MockEndpoint<TranscriptionRequest>();

  async function routeRequest(request: IncomingMessage): Promise<MockReply> {
    const { headers, url } = request;
    const bytes = await buffer(request);
    if (url === '/v1/chat/completions') {
      const rawBody = bytes.toString();
      const body = JSON.parse(rawBody);
      const reply = await chat.handleRequest({ headers, rawBody, body });
      return reply.kind === 'json'
        ? { kind: 'message', content: JSON.stringify(reply.value) }
        : reply;
    }
    if (url === '/v1/audio/transcriptions') {
      const form = await new Response(bytes, {
        headers: { 'content-type': headers['content-type'] ?? '' },
      }).formData();
      return transcription.handleRequest({ headers, form });
    }
    return { kind: 'error', status: 404 };
  }

  const server = createServer((request, response) => {
    routeRequest(request).then(
      reply => writeReply(response, reply),
      error =>
        writeReply(response, {
          kind: 'error',
          status: 500,
          message: String(error),
        }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    settings: {
      baseUrl: `http://127.0.0.1:${port}/v1`,
      apiKey: 'mock-api-key',
      model: 'mock-model',
      transcriptionModel: 'mock-transcription-model',
      omitStoreField: false,
    },
    chat,
    transcription,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
