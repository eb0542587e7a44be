import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;

/** An AES-256 key, as 64 hexadecimal digits. */
export const encryptionKeySchema = z.hex().length(64);

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  /** The address at which phones and browsers reach this server. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The HMAC key for sign-in codes and signed links. */
  SIGNING_SECRET: z.string().min(MIN_SECRET_LENGTH),
  /** Protects identity documents and Apple's refresh tokens. */
  ENCRYPTION_KEY: encryptionKeySchema,
  SUPPORT_EMAIL: z.email(),
  /** The app that opens universal links, as `<team id>.<bundle id>`. */
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
    .optional(),
});

/** The app that opens Android App Links. */
const androidAppSchema = z.object({
  ANDROID_PACKAGE: z.string(),
  /** The SHA-256 fingerprints of its signing certificates, separated by commas. */
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(
      z.array(
        z
          .string()
          .trim()
          .toUpperCase()
          .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/),
      ),
    ),
});

export type Config = z.infer<typeof configSchema> & { androidApp?: z.infer<typeof androidAppSchema> };
export type Environment = Record<string, string | undefined>;

/** Parses `environment` with `schema`, reading empty values as unset. Throws with the name of each invalid variable. */
export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const faults = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`invalid configuration: ${faults.join('; ')}`);
  }
  return result.data;
}

/** Parses a group of variables that are set together or not at all. Returns undefined if none is set. */
export function parseOptionalEnvironment<Output>(
  schema: z.ZodType<Output> & { shape: object },
  environment: Environment,
): Output | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

/** Parses the variables that `createServer` needs. Each adapter parses its own. */
export function parseConfig(environment: Environment): Config {
  return {
    ...parseEnvironment(configSchema, environment),
    androidApp: parseOptionalEnvironment(androidAppSchema, environment),
  };
}

/** Parses the one variable that a command without a server needs. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
