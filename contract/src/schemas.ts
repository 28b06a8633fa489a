import * as z from 'zod';
import { readTypedDate } from './rules/dates';
import { Decimal, formatNaira, MAX_CONTRIBUTION, MIN_CONTRIBUTION } from './rules/money';
import { readTypedPhone } from './rules/phone';
import { readTypedAmount } from './rules/typed-amount';

// Wire formats. They hold no transform, so responses can use them.

/** Lower-cased, because PostgreSQL ignores the case of a UUID and string comparisons do not. */
export function createIdSchema(message: string): z.ZodUUID {
  return z.uuid(message).toLowerCase();
}

export const idSchema = createIdSchema('That item was not recognised.');
export const amountSchema = z.string().regex(/^-?\d{1,18}\.\d{2}$/);
export const unitsSchema = z.string().regex(/^-?\d{1,18}\.\d{6}$/);
export const priceSchema = z.string().regex(/^\d{1,10}\.\d{4}$/);
export const dateSchema = z.iso.date();
export const monthSchema = z
  .string('Choose a month.')
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Choose a month.');
export const instantSchema = z.iso.datetime();
export const emptySchema = z.object({});

export const ROLES = ['member', 'agent', 'administrator', 'employer'] as const;
export type Role = (typeof ROLES)[number];

export const kycStatusSchema = z.enum(['none', 'pending', 'verified', 'rejected']);
export type KycStatus = z.infer<typeof kycStatusSchema>;

export const contributionTypeSchema = z.enum(['self', 'voluntary'], 'Choose self or voluntary.');
export type ContributionType = z.infer<typeof contributionTypeSchema>;

export const CONTRIBUTION_KINDS = ['self', 'voluntary', 'agentRecorded'] as const;
export const transactionKindSchema = z.enum([
  ...CONTRIBUTION_KINDS,
  'withdrawal',
  'transferIn',
  'transferOut',
  'reward',
  'reversal',
]);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

// Inputs. Each validates a form field and the matching request field, and normalises the value.

/** Builds a schema from a parser that returns null for invalid text. */
export function createParsedTextSchema(
  parseText: (text: string) => string | null,
  message: string,
): z.ZodType<string, string> {
  return z
    .string(message)
    .max(100, message)
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.issues.push({ code: 'custom', message, input: text });
      return z.NEVER;
    });
}

/** One line of text. Rejects control characters and lone surrogates, which PostgreSQL cannot store. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'Remove the unusual characters.');
}

export function createTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

/** Exactly `digitCount` digits. Spaces and dashes between them are dropped. */
export function createDigitsSchema(digitCount: number, message: string): z.ZodType<string, string> {
  return createParsedTextSchema((text) => {
    const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
    return /^\d+$/.test(digits) && digits.length === digitCount ? digits : null;
  }, message);
}

export const amountInputSchema = createParsedTextSchema(
  readTypedAmount,
  'Enter an amount in naira, such as 10,000 or 10,000.50.',
);

export const contributionAmountSchema = amountInputSchema
  .refine(
    (amount) => new Decimal(amount).greaterThanOrEqualTo(MIN_CONTRIBUTION),
    `The smallest contribution is ${formatNaira(MIN_CONTRIBUTION)}.`,
  )
  .refine(
    (amount) => new Decimal(amount).lessThanOrEqualTo(MAX_CONTRIBUTION),
    `The largest contribution is ${formatNaira(MAX_CONTRIBUTION)}.`,
  );

export const dateInputSchema = createParsedTextSchema(
  readTypedDate,
  'Enter a date as day, month and full year, such as 14/05/1990.',
);

export const phoneInputSchema = createParsedTextSchema(
  readTypedPhone,
  'Enter a mobile number, such as 0803 123 4567.',
);

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';
export const emailInputSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const fullNameInputSchema = createTextSchema(120, 'Enter the full name.').refine(
  (name) => /\p{L}/u.test(name),
  'Enter the full name.',
);

export const reasonInputSchema = createTextSchema(500, 'Give a reason.');
export const MAX_SEARCH_LENGTH = 100;
export const searchInputSchema = createOptionalTextSchema(MAX_SEARCH_LENGTH);

// Keyset pagination.

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The first message for each field, keyed by the field's dotted path. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}
