import { closureApi } from '@rumbu/contract/api/closure';
import { staffClosuresApi } from '@rumbu/contract/staff/closures';
import { createAdministratorClient } from './requests';
import type { TestStack } from './stack';

export async function openClosureRequest(stack: TestStack, member: { id: string }) {
  const callAsMember = stack.createClient(member);
  const callAsAdministrator = await createAdministratorClient(stack);
  const status = await callAsMember(closureApi.requestClosure, { body: { reason: 'Moving' } });
  const params = { requestId: status.latestRequest.id };
  const closeAccount = () => callAsAdministrator(staffClosuresApi.closeAccount, { params });
  return { status, params, callAsMember, callAsAdministrator, closeAccount };
}
