import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { agentDashboardApi } from '@rumbu/contract/api/agent-dashboard';
import { createPfa } from '../../../dev/factories/pfas';
import { createSampleUser } from '../../../dev/factories/users';
import { runInTransaction } from '../../../server/src/dependencies';
import { openAccount } from '../../../server/src/ledger/accounts';
import { postCredits } from '../../../server/src/ledger/credits';
import { buildQueuedContribution, createAgentDevice } from '../../support/agent-device';
import type { TestStack } from '../../support/stack';
import { signIn, unlockApp } from './auth';

const LARGE_COUNTS = { memberCount: 500, queuedCount: 500, draftCount: 30 };
const FIRST_NAMES = ['Amina', 'Chinedu', 'Ọláolúwa', 'Blessing', 'Tunde', 'Hauwa', 'Emeka'];
const SURNAMES = ['Yusuf', 'Obi', 'Bello', 'Etim', 'Afolabi', 'Garba', 'Nwosu', 'Adeyemi'];

/** Verified members with three transactions each, which is the most that the cache keeps. */
export async function createAssignedMembers(
  stack: TestStack,
  agentId: string,
  memberCount: number,
  firstNames = FIRST_NAMES,
) {
  const { id: pfaId } = await createPfa(stack.dependencies);
  return runInTransaction(stack.dependencies, async (scope) => {
    const members = [];
    for (let index = 0; index < memberCount; index += 1) {
      const fullName = `${firstNames[index % firstNames.length]} ${SURNAMES[index % SURNAMES.length]}`;
      const member = await createSampleUser(scope, 'member', { agentId, fullName });
      const accountId = await openAccount(scope, { ownerUserId: member.id, pfaId });
      members.push({ ...member, accountId, pfaId });
    }
    await scope.db
      .updateTable('users')
      .set({ kycStatus: 'verified' })
      .where('agentId', '=', agentId)
      .execute();
    const credits = members.map(({ accountId }) => ({
      accountId,
      kind: 'self' as const,
      contributionType: 'self' as const,
      amount: '10000.00',
      fee: '150.00',
      sourceReference: 'Visa •••• 4242',
      clearsAt: scope.clock.now(),
    }));
    await postCredits(scope, [...credits, ...credits, ...credits]);
    return members;
  });
}

/** Writes to the places where AsyncStorage and the preview's stand-ins keep their data. */
async function copyDeviceToBrowser(page: Page, device: ReturnType<typeof createAgentDevice>) {
  const secrets = [...device.keysByAgentId].map(([agentId, key]) => [
    `preview.secret.rumbu.agent-key.v1.${agentId}`,
    key.toString('hex'),
  ]);
  const entries = [...(await device.listStoredEntries()), ...secrets];
  const files = [...device.files.contents].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  await page.evaluate(
    async (data) => {
      for (const [key, value] of data.entries) localStorage.setItem(key, value);
      const cache = await caches.open('preview-files');
      for (const [name, base64] of data.files) {
        const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
        await cache.put(`/${name}`, new Response(blob));
      }
    },
    { entries, files },
  );
}

/**
 * Signs in a new agent whose phone holds 500 offline members, 500 queued contributions and 30 drafts
 * with photos. Ends on the Dashboard, in airplane mode. `references` are in queue order.
 */
export async function openLargeAgentDevice(
  page: Page,
  stack: TestStack,
  counts: Partial<typeof LARGE_COUNTS> = {},
) {
  const { memberCount, queuedCount, draftCount } = { ...LARGE_COUNTS, ...counts };
  const agent = await createSampleUser(stack.dependencies, 'agent');
  const members = await createAssignedMembers(stack, agent.id, memberCount);
  const callApi = stack.createClient(agent);
  const device = createAgentDevice();
  const workspace = await device.openWorkspace(agent.id, callApi);
  await workspace.refreshStaleData();
  await workspace.members.markAllMembers();
  await workspace.dashboard.saveResponse(await callApi(agentDashboardApi.getDashboard));
  const references: string[] = [];
  for (let index = 0; index < queuedCount; index += 1) {
    const { id, fullName: memberName, memberNumber } = members[index % memberCount];
    const contribution = buildQueuedContribution(id, { memberName, memberNumber });
    await workspace.queue.addContribution(contribution);
    references.push(contribution.id);
  }
  for (let index = 0; index < draftCount; index += 1) {
    const values = device.buildRegistration({ pfaId: members[0].pfaId });
    await workspace.queue.saveDraft(randomUUID(), values);
  }

  await signIn(page, stack, agent);
  stack.network.isAirplaneMode = true;
  // The app reads its storage at launch, so the copy is made from a static file of the same origin.
  await page.goto('/metadata.json');
  await copyDeviceToBrowser(page, device);
  await page.goto('/');
  await unlockApp(page);
  return { agent, members, references };
}
