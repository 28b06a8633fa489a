import { amountInputSchema, createDigitsSchema } from '@rumbu/contract';
import { paymentChannelSchema, type Policy } from '@rumbu/contract/api/system';
import * as z from 'zod';

const textSchema = z.string().trim().min(1);
const countSchema = z.coerce.number().int().min(0);
const portSchema = countSchema.max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const versionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, 'expected a version such as 1.4.0');
const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const timeZoneSchema = z.enum(
  [...Intl.supportedValuesOf('timeZone'), 'UTC'],
  'expected an IANA zone',
);
const encryptionKeySchema = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === 32, 'expected 32 bytes in base64');

const environmentSchema = z.object({
  DATABASE_URL: textSchema,
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  HOST: textSchema.default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_URL: httpUrlSchema,
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WORKER_CONCURRENCY: countSchema.min(1).default(5),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: listSchema.default([]),
  CORS_ORIGINS: listSchema.default([]),
  DATA_ENCRYPTION_KEY: encryptionKeySchema,
  AUTH_ATTEMPTS_PER_ADDRESS: countSchema.min(1).default(300),
  REQUESTS_PER_MINUTE: countSchema.min(1).default(3000),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: textSchema,
  GATEWAY_URL: httpUrlSchema,
  GATEWAY_API_KEY: textSchema,
  GATEWAY_WEBHOOK_SECRET: textSchema,
  GATEWAY_PROFILE_ID: textSchema.optional(),
  GATEWAY_TIMEOUT_MS: countSchema.min(1).default(12_000),
  CLAMD_HOST: textSchema,
  CLAMD_PORT: portSchema.default(3310),

  APP_MINIMUM_VERSION: versionSchema.default('1.0.0'),
  APP_LATEST_VERSION: versionSchema.default('1.0.0'),
  ANDROID_STORE_URL: httpUrlSchema.optional(),
  IOS_STORE_URL: httpUrlSchema.optional(),
  SUPPORT_EMAIL: z.email(),
  SUPPORT_PHONE: textSchema,
  PRIVACY_NOTICE_URL: httpUrlSchema,
  COLLECTION_BANK_NAME: textSchema,
  COLLECTION_ACCOUNT_NUMBER: createDigitsSchema(10, 'expected 10 digits'),
  COLLECTION_ACCOUNT_NAME: textSchema,

  BUSINESS_TIME_ZONE: timeZoneSchema.default('Africa/Lagos'),
  CARD_CLEARING_DAYS: countSchema.default(3),
  SECURITY_HOLD_HOURS: countSchema.default(24),
  PENSION_AGE: countSchema.default(50),
  EARLY_WITHDRAWAL_PERCENT: countSchema.max(100).default(50),
  FIRST_WITHDRAWAL_AFTER_MONTHS: countSchema.default(3),
  WITHDRAWAL_INTERVAL_MONTHS: countSchema.default(2),
  TRANSFER_INTERVAL_DAYS: countSchema.default(365),
  REFERRAL_THRESHOLD: amountInputSchema.default('1000.00'),
  REFERRAL_REWARD: amountInputSchema.default('500.00'),
  CONTRIBUTION_COMMISSION: amountInputSchema.default('20.00'),
  ENROLMENT_COMMISSION: amountInputSchema.default('500.00'),
  AGENT_CHANNELS: listSchema
    .pipe(z.array(paymentChannelSchema).min(1))
    .default(['bankTransfer', 'pos', 'ussd']),
});

type Environment = z.output<typeof environmentSchema>;
export type Settings = Environment & { policy: Policy };

export class SettingsError extends Error {
  override readonly name = 'SettingsError';
}

function toPolicy(environment: Environment): Policy {
  return {
    timeZone: environment.BUSINESS_TIME_ZONE,
    cardClearingDays: environment.CARD_CLEARING_DAYS,
    securityHoldHours: environment.SECURITY_HOLD_HOURS,
    pensionAge: environment.PENSION_AGE,
    earlyWithdrawalPercent: environment.EARLY_WITHDRAWAL_PERCENT,
    firstWithdrawalAfterMonths: environment.FIRST_WITHDRAWAL_AFTER_MONTHS,
    withdrawalIntervalMonths: environment.WITHDRAWAL_INTERVAL_MONTHS,
    transferIntervalDays: environment.TRANSFER_INTERVAL_DAYS,
    referralThreshold: environment.REFERRAL_THRESHOLD,
    referralReward: environment.REFERRAL_REWARD,
    contributionCommission: environment.CONTRIBUTION_COMMISSION,
    enrolmentCommission: environment.ENROLMENT_COMMISSION,
    agentChannels: environment.AGENT_CHANNELS,
    collectionAccount: {
      bankName: environment.COLLECTION_BANK_NAME,
      number: environment.COLLECTION_ACCOUNT_NUMBER,
      name: environment.COLLECTION_ACCOUNT_NAME,
    },
    support: {
      email: environment.SUPPORT_EMAIL,
      phone: environment.SUPPORT_PHONE,
      privacyNoticeUrl: environment.PRIVACY_NOTICE_URL,
    },
  };
}

/** Validates `variables`. An empty value counts as missing. The error never includes a value. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const present = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(present);
  if (parsed.success) return { ...parsed.data, policy: toPolicy(parsed.data) };
  const problems = parsed.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in present ? `${name} is invalid: ${issue.message}` : `${name} is missing`;
  });
  throw new SettingsError(problems.join('\n'));
}
