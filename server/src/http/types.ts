import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { ServerDependencies } from '../dependencies';

/** A group of routes, registered with the server's dependencies as options. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
