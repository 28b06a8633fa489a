import { IDEMPOTENCY_HEADER } from '@rumbu/contract';
import { MAX_BODY_BYTES } from '../../../server/src/http/request-limits';
import type { RequestField } from './route-table';
import { replaceField, type SampleRequest } from './sample-request';

export interface Mutation {
  label: string;
  apply(request: SampleRequest): SampleRequest;
  /** True when no route may accept the result. Otherwise it is odd, and may be valid. */
  mustFail?: boolean;
}

const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';
const HUGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const EXTREME_DATES = ['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2023-02-29'];
const EXTREME_INSTANTS = EXTREME_DATES.map((date) => `${date}T23:59:59.999Z`);
const BAD_CURSORS = [
  '_',
  '9'.repeat(19),
  UNKNOWN_ID,
  ...EXTREME_DATES,
  ...EXTREME_INSTANTS.map((instant) => `${instant}_${UNKNOWN_ID}`),
];

/** Values at and past the edges of a format, chosen by the pattern that the valid value matches. */
const EDGE_VALUES: [RegExp, unknown[]][] = [
  [/^\d{4}-\d\d-\d\dT/, EXTREME_INSTANTS],
  [/^\d{4}-\d\d-\d\d$/, EXTREME_DATES],
  [/^\d{4}-\d\d$/, ['0000-01', '2000-01', '2999-12', '2025-13']],
  [
    /^\d+\.\d+$/,
    ['0', '-1', '0.0001', 'NaN', '1e400', ...[9, 12, 18, 40].map((length) => '9'.repeat(length))],
  ],
  [/^\d+$/, HUGE_NUMBERS],
  [/^[\da-f-]{36}$/, [UNKNOWN_ID]],
];

const TEXT_CHANGES: Record<string, (text: string) => string> = {
  'a NUL': (text) => `${text}\0`,
  'a lone surrogate': (text) => `${text}\ud800`,
  '10,000 characters': (text) => text.padEnd(10_000, 'x'),
  'no text': () => '',
  'SQL and search syntax': () => `'"\\%_:*&|!(;--`,
};

const MALFORMED_BODIES = {
  'truncated JSON': '{"reason":',
  'a prototype key': '{"__proto__":{"role":"administrator"}}',
  'deeply nested arrays': `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  'deeply nested objects': `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
};

function listReplacementValues({ part, name }: RequestField, validValue: unknown) {
  const wrongTypes = part === 'body' ? [undefined, null, 7, false, [7], { pin: 7 }] : [['a', 'b']];
  const [, edgeValues = []] =
    EDGE_VALUES.find(([pattern]) => pattern.test(String(validValue))) ?? [];
  return [...wrongTypes, ...(name === 'cursor' ? BAD_CURSORS : edgeValues)];
}

/** The changes to one field. `sample` is a valid request, which shows the field's format. */
export function listFieldMutations(sample: SampleRequest, field: RequestField): Mutation[] {
  const { part, name } = field;
  const isId = name.endsWith('Id');
  const textChanges = {
    ...TEXT_CHANGES,
    ...(isId && { capitals: (id: string) => id.toUpperCase() }),
  };
  return [
    ...Object.entries(textChanges).map(([label, changeText]) => ({
      label: `${part}.${name} with ${label}`,
      apply: (request) => replaceField(request, field, changeText(String(request[part][name]))),
      mustFail: label === '10,000 characters',
    })),
    ...listReplacementValues(field, sample[part][name]).map((value) => ({
      label: `${part}.${name} = ${JSON.stringify(value)}`,
      apply: (request) => replaceField(request, field, value),
      mustFail: Array.isArray(value),
    })),
  ];
}

/** The changes to the body as a whole, and to the headers. */
export function listRequestMutations({ endpoint }: SampleRequest): Mutation[] {
  const changes: Record<string, Partial<SampleRequest>> = {};
  const toJsonBody = (text: string) => ({
    body: Buffer.from(text),
    headers: { 'content-type': 'application/json' },
  });
  if (endpoint.method !== 'GET') {
    for (const [label, text] of Object.entries(MALFORMED_BODIES)) changes[label] = toJsonBody(text);
    changes['an oversized body'] = {
      body: Buffer.alloc((endpoint.bodyLimit ?? MAX_BODY_BYTES) + 1, ' '),
    };
    changes['an XML body'] = {
      body: Buffer.from('<a/>'),
      headers: { 'content-type': 'application/xml' },
    };
  }
  if (endpoint.body) {
    for (const text of ['', 'null', '7', '[]']) changes[`the body "${text}"`] = toJsonBody(text);
    changes['no body'] = { body: undefined };
    changes['invalid UTF-8'] = { body: Buffer.from([0xc3, 0x28, 0x00, 0xff]) };
    changes['a plain text body'] = { headers: { 'content-type': 'text/plain' } };
  }
  if (endpoint.idempotent) {
    for (const key of ['', 'with spaces', 'x'.repeat(101)]) {
      changes[`the idempotency key "${key}"`] = { headers: { [IDEMPOTENCY_HEADER]: key } };
    }
  }
  return Object.entries(changes).map(([label, change]) => ({
    label,
    apply: (request) => ({ ...request, ...change }),
    mustFail: true,
  }));
}
