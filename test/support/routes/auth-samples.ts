import { authApi } from '@rumbu/contract/api/auth';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import { subMinutes } from 'date-fns';
import { createSampleUser, SAMPLE_PASSWORD } from '../../../dev/factories/users';
import { createPendingSession } from '../../../server/src/auth/sessions';
import { callSignedOut, requestCode, unlockByPin } from '../sign-in';
import type { Party } from './party';
import type { RouteSamples } from './sample-request';

async function requestCodeFor({ stack }: Party, endpoint, { email }) {
  // Delivering the code runs every queued job, and other samples leave many.
  await stack.dependencies.pool.query(
    'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  return requestCode(stack, endpoint, { email, password: SAMPLE_PASSWORD });
}

async function createResendableChallenge({ stack }: Party, endpoint, { email }) {
  const challenge = await callSignedOut(stack, endpoint, { email });
  await stack.db
    .updateTable('challenges')
    .set({ codeSentAt: subMinutes(stack.clock.now(), 2) })
    .where('email', '=', email)
    .execute();
  return challenge;
}

function createSessionAtPinStep({ stack, member }: Party) {
  return createPendingSession(stack.dependencies, member, 'Test');
}

export const AUTH_SAMPLES: RouteSamples = {
  'POST /auth/login': ({ member }) => ({ email: member.email }),
  'POST /auth/otp/verify': (party) => requestCodeFor(party, authApi.login, party.member),
  'POST /auth/otp/resend': (party) =>
    createResendableChallenge(party, authApi.requestPasswordCode, party.member),
  'POST /auth/password/set': (party) =>
    requestCodeFor(party, authApi.requestPasswordCode, party.member),
  'POST /auth/pin/set': createSessionAtPinStep,
  'POST /auth/unlock': createSessionAtPinStep,
  'POST /auth/lock': createSessionAtPinStep,
  'POST /auth/sign-out': createSessionAtPinStep,
  'POST /auth/refresh': async (party) =>
    unlockByPin(party.stack, await createSessionAtPinStep(party)),
  'POST /staff/auth/login': ({ employer }) => ({ email: employer.email }),
  'POST /staff/auth/otp/verify': (party) =>
    requestCodeFor(party, staffAuthApi.login, party.employer),
  'POST /staff/auth/otp/resend': (party) =>
    createResendableChallenge(party, staffAuthApi.requestPasswordCode, party.employer),
  async 'POST /staff/auth/password/set'(party) {
    const invitee = await createSampleUser(party.stack.dependencies, 'administrator', {
      passwordHash: null,
    });
    return requestCodeFor(party, staffAuthApi.requestPasswordCode, invitee);
  },
};
