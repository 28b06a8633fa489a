import { afterAll, beforeAll, expect, test } from 'vitest';
import { listFieldMutations, listRequestMutations } from '../support/routes/bad-values';
import { createParty } from '../support/routes/party';
import { routeCases } from '../support/routes/route-table';
import {
  buildSampleRequest,
  sendRequest,
  UNLIMITED_REQUESTS,
} from '../support/routes/sample-request';
import { startTestStack, type TestStack } from '../support/stack';

const SENTENCE_PATTERN = /^[\p{Lu}\d₦][^\p{Cc}\p{Cs}]{5,300}[.?]$/u;
const JARGON_PATTERN = /Invalid |expected |Too (big|small)|undefined|\bnull\b|NaN|\[object|FST_/;

// Validation does not depend on the caller, so one role for each route is enough.
const inputCases = routeCases
  .filter(({ endpoint, role }) => role === null || role === endpoint.access[0])
  .filter(({ endpoint, fields }) => endpoint.method !== 'GET' || fields.length > 0);

let stack: TestStack;
beforeAll(async () => {
  stack = await startTestStack(UNLIMITED_REQUESTS);
});
afterAll(() => stack.stop());

function findProblem(response, { mustFail }) {
  if (response.statusCode === 200) return mustFail ? 'accepted' : undefined;
  if (response.statusCode >= 500)
    return `failed with ${stack.logLines.findLast((line) => line.includes('"err"'))}`;
  const { message, fields = {} } = response.json().error;
  return [message, ...Object.values(fields)].find(
    (text) => !SENTENCE_PATTERN.test(text) || JARGON_PATTERN.test(text),
  );
}

test.for(inputCases.map((routeCase) => [routeCase.title, routeCase] as const))(
  '%s answers bad input with a readable 4xx',
  async ([, routeCase]) => {
    const createSample = async () => buildSampleRequest(await createParty(stack), routeCase);
    let sample = await createSample();
    const mutations = [
      ...listRequestMutations(sample),
      ...routeCase.fields.flatMap((field) => listFieldMutations(sample, field)),
    ];

    const problems = [];
    for (const mutation of mutations) {
      const response = await sendRequest(stack, mutation.apply(sample));
      const problem = findProblem(response, mutation);
      if (problem) problems.push(`${mutation.label}: ${response.statusCode} ${problem}`);
      // An accepted write uses up its record, and a conflict would hide what the next value does.
      if (response.statusCode === 200 && routeCase.endpoint.method !== 'GET')
        sample = await createSample();
    }

    expect(problems).toEqual([]);
  },
);
