import { z } from 'zod';

const MIN_TOKEN_LENGTH = 16;
const MIN_POOL_SIZE = 4;

const requiredStringSchema = z.string({ error: 'must be set' });
const tokenSchema = requiredStringSchema.min(
  MIN_TOKEN_LENGTH,
  `must have at least ${MIN_TOKEN_LENGTH} characters`,
);

const databaseConfigSchema = z.object({ DATABASE_URL: requiredStringSchema });

/** Express reads a number as a hop count and a string as a list of addresses, subnets or `loopback`. */
function parseTrustProxy(value: string | undefined) {
  if (value === undefined || value === 'false' || value === '0') {
    return undefined;
  }
  if (value === 'true') {
    return 1;
  }
  return /^\d+$/.test(value) ? Number(value) : value;
}

const serverConfigSchema = databaseConfigSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_POOL_SIZE: z.coerce
      .number()
      .int()
      .min(MIN_POOL_SIZE, `must be at least ${MIN_POOL_SIZE}`)
      .optional(),
    GATEWAY_TOKEN: tokenSchema,
    METRICS_TOKEN: tokenSchema.optional(),
    GATEWAY_URL: z
      .url({ protocol: /^https$/, error: 'must be an https URL' })
      .optional(),
    TLS_CERT_PATH: z.string().optional(),
    TLS_KEY_PATH: z.string().optional(),
    TRUST_PROXY: z.string().optional().transform(parseTrustProxy),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(
    config => !config.TLS_CERT_PATH === !config.TLS_KEY_PATH,
    'TLS_CERT_PATH and TLS_KEY_PATH must be set together',
  )
  .refine(
    config => config.TLS_CERT_PATH ?? config.TRUST_PROXY,
    'TLS is required: set TLS_CERT_PATH and TLS_KEY_PATH, or TRUST_PROXY behind a TLS proxy',
  );

export type ServerConfig = z.output<typeof serverConfigSchema>;

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const messages = result.error.issues.map(issue =>
      [...issue.path.map(String), issue.message].join(' '),
    );
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }
  return result.data;
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
