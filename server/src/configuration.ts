import { z } from 'zod';
import { DEFAULT_RATE_LIMIT_SETTINGS } from './auth/rateLimiters';

type Environment = Record<string, string | undefined>;

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = 3000;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const TRUST_PROXY_MESSAGE =
  'must be true, false, or a comma-separated list of IP addresses and CIDR ranges';

const trustProxySchema = z.union(
  [
    z.stringbool(),
    z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddressSchema)),
  ],
  TRUST_PROXY_MESSAGE,
);

const listenerSchema = z
  .object({
    HOST: z.string().default(DEFAULT_HOST),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(DEFAULT_PORT),
    TRUST_PROXY: trustProxySchema.default(false),
  })
  .transform(variables => ({
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
  }));

const requestCountSchema = z.coerce
  .number('must be a positive integer')
  .int()
  .positive();

const rateLimitSchema = z
  .object({
    AUTH_RATE_LIMIT_PER_MINUTE: requestCountSchema.default(
      DEFAULT_RATE_LIMIT_SETTINGS.authRateLimitPerMinute,
    ),
    AI_RATE_LIMIT_PER_MINUTE: requestCountSchema.default(
      DEFAULT_RATE_LIMIT_SETTINGS.aiRateLimitPerMinute,
    ),
  })
  .transform(variables => ({
    authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
    aiRateLimitPerMinute: variables.AI_RATE_LIMIT_PER_MINUTE,
  }));

const smtpSchema = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// URL',
    }),
    MAIL_FROM: z
      .string()
      .regex(
        /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
        'must be an email address, or a name and <address>',
      ),
  })
  .transform(variables => ({
    url: variables.SMTP_URL,
    from: variables.MAIL_FROM,
  }));

const providerSchema = z
  .object({
    AI_BASE_URL: z.url({
      protocol: /^https?$/,
      error: 'must be an https:// or http:// URL',
    }),
    AI_API_KEY: z.string(),
    AI_MODEL: z.string(),
    AI_TRANSCRIPTION_MODEL: z.string(),
    AI_OMIT_STORE_FIELD: z.stringbool('must be true or false').default(false),
  })
  .transform(variables => ({
    baseUrl: variables.AI_BASE_URL,
    apiKey: variables.AI_API_KEY,
    model: variables.AI_MODEL,
    transcriptionModel: variables.AI_TRANSCRIPTION_MODEL,
    omitStoreField: variables.AI_OMIT_STORE_FIELD,
  }));

const storageSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    RECORDINGS_DIRECTORY: z.string(),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    recordingsDirectory: variables.RECORDINGS_DIRECTORY,
  }));

/** Every part reads the same variables, so one error lists all the problems. */
const configurationSchema = z.preprocess(
  variables => ({
    storage: variables,
    listener: variables,
    smtp: variables,
    provider: variables,
    rateLimits: variables,
  }),
  z.object({
    storage: storageSchema,
    listener: listenerSchema,
    smtp: smtpSchema,
    provider: providerSchema,
    rateLimits: rateLimitSchema,
  }),
);

/**
 * The reader treats a blank variable as unset. Its error has one line for each
 * missing or invalid variable, without the value, which may be a secret.
 */
function createReader<Settings>(
  schema: z.ZodType<Settings>,
): (environment: Environment) => Settings {
  return environment => {
    const variables: Environment = Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    );
    const result = schema.safeParse(variables);
    if (result.success) {
      return result.data;
    }
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path.findLast(key => typeof key === 'string'));
      return `${name} ${variables[name] ? message : 'is required'}.`;
    });
    throw new Error([...new Set(problems)].join('\n'));
  };
}

export const readListenerSettings = createReader(listenerSchema);
export const readRateLimitSettings = createReader(rateLimitSchema);
export const readSmtpSettings = createReader(smtpSchema);
export const readProviderSettings = createReader(providerSchema);
export const readConfiguration = createReader(configurationSchema);
