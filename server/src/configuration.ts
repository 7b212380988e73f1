import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Cron } from 'croner';
import { z } from 'zod';
import { OperationError } from './operations/OperationError.ts';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export const listSchema = z.string().transform(text => text.split(',').map(item => item.trim()));

/** Accepts the text for which `parse` neither throws nor returns null, and leaves it as text. */
function createTextSchema(parse: (text: string) => unknown, message: string): z.ZodString {
  return z.string().refine(text => {
    try {
      return parse(text) !== null;
    } catch {
      return false;
    }
  }, message);
}

const certificatePathSchema = createTextSchema(
  path => new X509Certificate(readFileSync(path)),
  'expected the path of a readable X.509 certificate',
);

export const privateKeyPathSchema = createTextSchema(
  path => createPrivateKey(readFileSync(path)),
  'expected the path of a readable, unencrypted PEM private key',
);

const jsonPathSchema = createTextSchema(
  path => JSON.parse(readFileSync(path, 'utf8')),
  'expected the path of a readable JSON file',
);

const scheduleSchema = createTextSchema(
  text => text === 'off' || new Cron(text).nextRun(),
  'expected a cron pattern or "off"',
).transform(text => (text === 'off' ? null : text));

export const syncSettingsSchema = z.object({
  SYNC_MIRROR_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => url.replace(/\/$/, ''))
    .optional(),
});

export const configurationSchema = z
  .object({
    DATA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(4000),
    PUBLIC_URL: z
      .url({ protocol: /^https$/, error: 'expected an https:// URL' })
      .transform(url => new URL(url).origin),
    TLS_CERTIFICATE_PATH: certificatePathSchema.optional(),
    TLS_KEY_PATH: privateKeyPathSchema.optional(),
    TRUSTED_PROXIES: listSchema
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
      .default([]),
    SMTP_HOST: z.string(),
    SMTP_PORT: portSchema.default(587),
    SMTP_USERNAME: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    MAIL_FROM: z.string().includes('@'),
    OPERATOR_NAME: z.string(),
    OPERATOR_EMAIL: z.email(),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_ROOT_CERTIFICATE_PATHS: listSchema.pipe(z.array(certificatePathSchema)).optional(),
    GOOGLE_PLAY_KEY_PATH: jsonPathSchema.optional(),
    GOOGLE_PLAY_PUSH_ACCOUNT: z.email().optional(),
    CLEANUP_SCHEDULE: scheduleSchema.default('30 7 * * *'),
    BACKUP_SCHEDULE: scheduleSchema.default('0 8 * * *'),
    SYNC_SCHEDULE: scheduleSchema.default('0 9 * * *'),
    BACKUP_DIRECTORY: z.string().optional(),
    ...syncSettingsSchema.shape,
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(
    settings => Boolean(settings.TLS_CERTIFICATE_PATH) === Boolean(settings.TLS_KEY_PATH),
    'TLS_CERTIFICATE_PATH and TLS_KEY_PATH must be set together',
  )
  .refine(
    settings => Boolean(settings.TLS_CERTIFICATE_PATH) || settings.TRUSTED_PROXIES.length > 0,
    'TLS is required: set TLS_CERTIFICATE_PATH, or TRUSTED_PROXIES if a proxy terminates TLS',
  )
  .refine(
    settings => Boolean(settings.SMTP_USERNAME) === Boolean(settings.SMTP_PASSWORD),
    'SMTP_USERNAME and SMTP_PASSWORD must be set together',
  )
  .refine(
    settings =>
      Boolean(settings.APP_STORE_APP_ID) === Boolean(settings.APP_STORE_ROOT_CERTIFICATE_PATHS),
    'APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_PATHS must be set together',
  )
  .refine(
    settings =>
      Boolean(settings.GOOGLE_PLAY_KEY_PATH) === Boolean(settings.GOOGLE_PLAY_PUSH_ACCOUNT),
    'GOOGLE_PLAY_KEY_PATH and GOOGLE_PLAY_PUSH_ACCOUNT must be set together',
  );

export type Configuration = z.infer<typeof configurationSchema>;

/** Throws an error that names each missing or invalid setting. An empty value counts as unset. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings, {
    error: issue => (issue.input === undefined ? 'a value is required' : undefined),
  });
  if (!result.success) {
    throw new OperationError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  return parseSettings(configurationSchema, environment);
}
