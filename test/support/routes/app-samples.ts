import { randomUUID } from 'node:crypto';
import { documentsApi, getChunkLength } from '@rumbu/contract/api/documents';
import { getBirthDateForAge } from '../../../dev/factories/children';
import { buildLocalDocument, SAMPLE_FILES } from '../../../dev/factories/documents';
import { getOwnedValue } from './owned-values';
import type { Party } from './party';
import type { RouteSamples } from './sample-request';

/** Makes the party's child 18, with a membership of their own. */
export async function createAdultChild(party: Party) {
  const { stack, addMember } = party;
  const childId = await getOwnedValue(party, 'member', 'childId');
  const dateOfBirth = getBirthDateForAge(stack, 18);
  await stack.db.updateTable('children').set({ dateOfBirth }).where('id', '=', childId).execute();
  const { memberNumber } = await addMember({ dateOfBirth });
  return { childId, memberNumber };
}

function buildChildDetails({ stack }: Party) {
  return { dateOfBirth: getBirthDateForAge(stack, 5) };
}

async function addUnactivatedMember({ addMember }: Party) {
  return { memberId: (await addMember({ passwordHash: null })).id };
}

export const APP_SAMPLES: RouteSamples = {
  async 'POST /documents'(party, role) {
    if (role === 'agent') return buildLocalDocument('id');
    return buildLocalDocument('birthCert', {
      childId: await getOwnedValue(party, role, 'childId'),
    });
  },
  async 'PUT /documents/:documentId/content'(party, role) {
    const body = buildLocalDocument('id');
    const bytes = SAMPLE_FILES.id.subarray(0, getChunkLength(body.totalBytes, 0));
    await party[role].callApi(documentsApi.startUpload, { body });
    return { documentId: body.id, offset: 0, totalBytes: body.totalBytes, bytes };
  },
  async 'POST /kyc'(party) {
    party.member = await party.addMember({ kycStatus: 'rejected' });
  },
  'POST /children': buildChildDetails,
  'PUT /children/:childId': buildChildDetails,
  'POST /children/:childId/handovers': createAdultChild,
  'POST /agent/members': () => ({ memberId: randomUUID() }),
  'PUT /agent/members/:memberId/contact-details': addUnactivatedMember,
  'POST /agent/members/:memberId/activation-mail': addUnactivatedMember,
  'POST /agent/members/:memberId/kyc': async ({ addMember }) => ({
    memberId: (await addMember({ kycStatus: 'rejected' })).id,
  }),
};
