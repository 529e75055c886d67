import * as z from 'zod';

const SECRET_REQUIREMENT = 'must be at least 32 random characters: try `openssl rand -base64 32`';

function isCentBasedCurrency(currency: string): boolean {
  if (!Intl.supportedValuesOf('currency').includes(currency)) return false;
  const format = new Intl.NumberFormat('en-GB', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .default([]);

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SIGNING_SECRET: z
    .string(SECRET_REQUIREMENT)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, SECRET_REQUIREMENT),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine(isCentBasedCurrency, 'must be an ISO 4217 code with two decimal places')
    .default('GBP'),
  TRUSTED_PROXIES: listSchema.pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be an IP address or a CIDR range',
      ),
    ),
  ),
  CORS_ORIGINS: listSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  ADAPTER_TIMEOUT_MS: countSchema.default(10_000),
  REQUESTS_PER_USER_PER_MINUTE: countSchema.default(600),
  REQUESTS_PER_ADDRESS_PER_MINUTE: countSchema.default(6000),
  CODES_PER_ADDRESS_PER_HOUR: countSchema.default(300),
});

export const productionEnvironmentSchema = serverEnvironmentSchema.extend({
  ADAPTERS_MODULE: z.string(
    'is required: the path of a module that exports the SMS, payment and push adapters',
  ),
});

export type Settings = z.infer<typeof serverEnvironmentSchema>;

/** Throws one error that names every missing or invalid variable. An empty value counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const presentEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(presentEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid settings:\n  ${problems.join('\n  ')}`);
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(serverEnvironmentSchema, environment);
}
