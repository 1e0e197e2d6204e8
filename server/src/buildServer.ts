import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { accountRoutes } from './account/accountRoutes';
import { authRoutes } from './auth/authRoutes';
import { requireSession } from './auth/requireSession';
import { clientRoutes } from './clients/clientRoutes';
import type { ServerDependencies } from './dependencies';
import { factRoutes } from './facts/factRoutes';
import { handleError } from './http/handleError';
import { noteRoutes } from './notes/noteRoutes';
import { questionRoutes } from './questions/questionRoutes';
import { recordingRoutes } from './recordings/recordingRoutes';
import { taskRoutes } from './tasks/taskRoutes';

export type ServerSettings = {
  /** Receives one JSON line for each log entry. Without it nothing is logged. */
  logStream?: { write: (line: string) => void };
};

export function buildServer(
  dependencies: ServerDependencies,
  settings: ServerSettings = {},
): FastifyInstance {
  const server = Fastify({
    logger: settings.logStream ? { stream: settings.logStream } : false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.register(helmet);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });

  server.get('/health', async () => {
    await dependencies.database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
  server.register(authRoutes, dependencies);
  server.register(async scope => {
    requireSession(scope, dependencies);
    scope.register(accountRoutes, dependencies);
    scope.register(clientRoutes, dependencies);
    scope.register(factRoutes, dependencies);
    scope.register(noteRoutes, dependencies);
    scope.register(questionRoutes, dependencies);
    scope.register(recordingRoutes, dependencies);
    scope.register(taskRoutes, dependencies);
  });
  return server;
}
