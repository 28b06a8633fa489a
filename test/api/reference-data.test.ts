import { referenceDataApi } from '@rumbu/contract/api/reference-data';
import { staffReferenceDataApi } from '@rumbu/contract/staff/reference-data';
import { expect } from 'vitest';
import { publishTodaysPrice } from '../../dev/factories/pfas';
import { test } from '../support/api-test';
import { createAdministratorClient } from '../support/requests';

const { createPfa, createBank, updateBank } = staffReferenceDataApi;

test('a PFA can be chosen only once it has a price', async ({ stack }) => {
  const callApi = await createAdministratorClient(stack);
  const { id } = await callApi(createPfa, { body: { name: 'Niger Pensions' } });
  expect((await callApi(referenceDataApi.getReferenceData)).pfas).toEqual([]);
  await publishTodaysPrice(stack.dependencies, id, '1.0000');
  expect((await callApi(referenceDataApi.getReferenceData)).pfas).toEqual([
    { id, name: 'Niger Pensions' },
  ]);
});

test('two PFAs cannot share a name', async ({ stack }) => {
  const callApi = await createAdministratorClient(stack);
  await callApi(createPfa, { body: { name: 'Delta Pensions' } });
  await expect(callApi(createPfa, { body: { name: ' delta  PENSIONS' } })).rejects.toMatchObject({
    code: 'pfa_exists',
  });
});

test('an inactive bank cannot be chosen', async ({ stack }) => {
  const callApi = await createAdministratorClient(stack);
  await callApi(createBank, { body: { code: '011', name: 'Open Bank' } });
  await callApi(createBank, { body: { code: '012', name: 'Merged Bank' } });
  await callApi(updateBank, {
    params: { code: '012' },
    body: { name: 'Merged Bank', isActive: false },
  });
  expect((await callApi(referenceDataApi.getReferenceData)).banks).toEqual([
    { code: '011', name: 'Open Bank' },
  ]);
});
