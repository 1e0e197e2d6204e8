import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './account/accountRoutes';
import { authRoutes } from './auth/authRoutes';
import {
  createRateLimiters,
  DEFAULT_RATE_LIMIT_SETTINGS,
  type RateLimitSettings,
} from './auth/rateLimiters';
import { requireSession } from './auth/requireSession';
import { clientRoutes } from './clients/clientRoutes';
import type { ServerDependencies } from './dependencies';
import { factRoutes } from './facts/factRoutes';
import { createHttpServer, type HttpSettings } from './http/createHttpServer';
import { healthRoutes } from './http/healthRoutes';
import { noteRoutes } from './notes/noteRoutes';
import { privacyRoutes } from './privacy/privacyRoutes';
import { questionRoutes } from './questions/questionRoutes';
import { recordingRoutes } from './recordings/recordingRoutes';
import { taskRoutes } from './tasks/taskRoutes';

export type ServerSettings = HttpSettings & Partial<RateLimitSettings>;

export function buildServer(
  dependencies: ServerDependencies,
  settings: ServerSettings = {},
): FastifyInstance {
  const server = createHttpServer(settings);
  server.decorate(
    'rateLimiters',
    createRateLimiters(dependencies.database, {
      ...DEFAULT_RATE_LIMIT_SETTINGS,
      ...settings,
    }),
  );
  server.register(healthRoutes, dependencies);
  server.register(privacyRoutes, dependencies);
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
