import type { ServerDependencies } from '../dependencies';
import type { RateLimiters } from './rateLimiters';

export type AuthDependencies = ServerDependencies & {
  rateLimiters: RateLimiters;
};
