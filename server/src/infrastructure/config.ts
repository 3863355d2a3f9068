import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Validates settings and throws one error that names every missing or invalid one. An empty value counts as unset. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in settings ? `${name} is invalid: ${message}` : `${name} is required`;
    });
    throw new Error(lines.join('\n'));
  }
  return result.data;
}

/** A setting whose value is JSON text. */
export function createJsonSetting<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('expected JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

const portSetting = z.coerce.number().int().min(0).max(65_535);
export const httpUrlSetting = z.url({ protocol: /^https?$/ });

export const databaseSettingsSchema = z.object({ DATABASE_URL: z.string() });

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSetting.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSetting.optional(),
  PUBLIC_URL: httpUrlSetting,
  AUTH_SECRET: z.string().min(32),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMS_ALLOWED_COUNTRIES: z.string().default('CN'),
  ADDRESS_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).default(1),
});

export interface ServerConfig {
  /** Without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  smsAllowedCountries: string[];
  /** Scales every rate limit whose key is a client address. */
  addressLimitMultiplier: number;
}

export function toServerConfig(settings: z.output<typeof serverSettingsSchema>): ServerConfig {
  return {
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    authSecret: settings.AUTH_SECRET,
    trustedProxyCount: settings.TRUST_PROXY,
    smsAllowedCountries: settings.SMS_ALLOWED_COUNTRIES.toUpperCase().split(/[\s,]+/),
    addressLimitMultiplier: settings.ADDRESS_LIMIT_MULTIPLIER,
  };
}
