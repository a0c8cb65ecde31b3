import { join, resolve } from 'node:path';
import { z } from 'zod';
import { packageRoot } from './packageRoot';

const blocks = [z.cidrv4(), z.cidrv6()] as const;

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));

const Settings = z.object({
  PORT: z.coerce.number('Use a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'Use the form postgres://user:password@host/database' })
    .optional(),
  S3_URL: z
    .url({ protocol: /^https?$/, error: "Give the bucket's address, such as https://s3.example.com/photos" })
    .regex(/^[^@?#]*$/, 'Give the address alone, with the keys in their own settings')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SUPPLIER_SIGN_UP: z.enum(['open', 'closed']).default('open'),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  TRUST_PROXY: listOf(
    z
      .union([z.ipv4(), z.ipv6(), ...blocks], 'Use addresses or blocks such as 127.0.0.1, with commas between')
      .refine((entry) => !entry.endsWith('/0'), 'This would believe every caller. Name your proxies'),
  ).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  WEB_DIR: z.string().default(join(packageRoot, 'mobile', 'dist')),
  WEBHOOK_ALLOW: listOf(z.union(blocks, 'Use address blocks such as 10.0.0.0/8, with commas between')).default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type Config = z.infer<typeof Settings>;

/** A setting that the operator must mend, shown without a stack trace. */
export class SetupError extends Error {}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const result = Settings.refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'SMTP_URL needs a sender address',
  })
    .refine(
      (settings) =>
        new Set([settings.S3_URL, settings.S3_ACCESS_KEY_ID, settings.S3_SECRET_ACCESS_KEY].map(Boolean)).size === 1,
      {
        path: ['S3_URL'],
        error: 'Set S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together',
      },
    )
    .safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!result.success) throw new SetupError(`A setting is wrong:\n${z.prettifyError(result.error)}`);
  return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR), WEB_DIR: resolve(result.data.WEB_DIR) };
}
