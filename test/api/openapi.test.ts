import { expect } from 'vitest';
import { buildOpenApiDocument } from '../../dev/openapi';
import { test } from '../support/api-test';

test('docs/openapi.json matches the route table (npm run docs:api rewrites it)', async ({
  stack,
}) => {
  const json = JSON.stringify(buildOpenApiDocument(stack.app.endpoints));
  // One path a line keeps the file small and its diffs readable.
  await expect(`${json.replaceAll(/"\/[^"]*":/g, '\n$&')}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
