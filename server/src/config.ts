import { z } from 'zod';

import { emailSchema } from './field-schemas.ts';

const MIN_SECRET_LENGTH = 32;

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform((value) =>
    value
      .split(',')
      .map((item) => item.trim())
      .filter((item) => item !== ''),
  );

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address or a CIDR range',
);

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PUBLIC_URL: httpUrlSchema,
  STORAGE_DIRECTORY: z.string().min(1),
  HOST: z.string().min(1),
  PORT: z.coerce.number().int().min(0).max(65_535),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(addressRangeSchema)),
  RATE_LIMIT_EXEMPT_ADDRESSES: commaSeparatedSchema.pipe(
    z.array(z.union([z.ipv4(), z.ipv6()], 'Expected an IP address')),
  ),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin))),
  SUPPORT_EMAILS: commaSeparatedSchema.pipe(z.array(emailSchema)),
  ICE_SERVER_URLS: commaSeparatedSchema.pipe(z.array(z.string().regex(/^(stun|turn)s?:/))),
  TURN_SECRET: z.string().min(1).optional(),
  IOS_APP_ID: z.string().min(1).optional(),
  ANDROID_PACKAGE_NAME: z.string().min(1).optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedSchema.pipe(
    z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)),
  ),
});

const configSchema = variablesSchema.refine(
  ({ ICE_SERVER_URLS, TURN_SECRET }) => TURN_SECRET || !ICE_SERVER_URLS.some((url) => url.startsWith('turn')),
  { path: ['TURN_SECRET'], error: 'Required when ICE_SERVER_URLS contains a TURN server' },
);

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid environment variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(definedEntries), {
    error: (issue) => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
    throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
  }
  return result.data;
}

/** For process entry points: prints the invalid variables, without a stack trace, and exits with code 1. */
export function loadConfig(): Config {
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
