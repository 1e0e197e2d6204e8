import { lte } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection';
import { rateLimits } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { computeSha256 } from './hashing';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

export const DEFAULT_RATE_LIMIT_SETTINGS = {
  /** 100 agents behind one address, with three sign-in requests each. */
  authRateLimitPerMinute: 300,
  /** 60 queued voice notes, each an upload and an extraction. */
  aiRateLimitPerMinute: 120,
};
export type RateLimitSettings = typeof DEFAULT_RATE_LIMIT_SETTINGS;

export type RateLimiter = {
  /** Counts one request of `subject`; throws `rate_limited` past the limit. */
  consumePoint: (subject: string) => Promise<void>;
  /** Reverses one `consumePoint`. */
  refundPoint: (subject: string) => Promise<void>;
  resetPoints: (subject: string) => Promise<void>;
};

export type RateLimiters = {
  signInByNetwork: RateLimiter;
  passwordFailures: RateLimiter;
  codeBurstByEmail: RateLimiter;
  codeDailyByEmail: RateLimiter;
  providerByUser: RateLimiter;
};

declare module 'fastify' {
  interface FastifyInstance {
    rateLimiters: RateLimiters;
  }
}

function formatDelay(delaySec: number): string {
  if (delaySec <= MINUTE_SEC) {
    return 'a minute';
  }
  return delaySec <= HOUR_SEC
    ? `${Math.ceil(delaySec / MINUTE_SEC)} minutes`
    : `${Math.ceil(delaySec / HOUR_SEC)} hours`;
}

function createRateLimitedError({ msBeforeNext }: RateLimiterRes): ApiError {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return new ApiError(
    'rate_limited',
    `Too many requests. Try again in ${formatDelay(retryAfterSec)}.`,
    { retryAfterSec },
  );
}

/** The counters are rows in PostgreSQL, so all instances share them. */
export function createRateLimiters(
  database: Database,
  settings: RateLimitSettings,
): RateLimiters {
  function createLimiter(
    keyPrefix: string,
    points: number,
    windowSec: number,
  ): RateLimiter {
    const limiter = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: windowSec,
    });
    return {
      consumePoint: async subject => {
        try {
          await limiter.consume(computeSha256(subject));
        } catch (rejection) {
          throw rejection instanceof RateLimiterRes
            ? createRateLimitedError(rejection)
            : rejection;
        }
      },
      refundPoint: async subject => {
        await limiter.reward(computeSha256(subject));
      },
      resetPoints: async subject => {
        await limiter.delete(computeSha256(subject));
      },
    };
  }

  const { authRateLimitPerMinute, aiRateLimitPerMinute } = settings;
  return {
    signInByNetwork: createLimiter('auth', authRateLimitPerMinute, MINUTE_SEC),
    passwordFailures: createLimiter('password', 10, 15 * MINUTE_SEC),
    codeBurstByEmail: createLimiter('code_burst', 5, 10 * MINUTE_SEC),
    // With five attempts for each code, this caps guesses at 100 a day.
    codeDailyByEmail: createLimiter('code_daily', 20, 24 * HOUR_SEC),
    providerByUser: createLimiter('provider', aiRateLimitPerMinute, MINUTE_SEC),
  };
}

/** An IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getNetworkId(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

/** The library writes `expire` from `Date.now()`, not from the injected clock. */
export async function deleteExpiredRateLimits(
  database: Database,
): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
}
