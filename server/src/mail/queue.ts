import * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { defineJob } from '../jobs/job';
import type { Mail } from './mailer';

const payloadSchema = z.object({ encryptedMail: z.base64() });
type MailPayload = z.infer<typeof payloadSchema>;

/** Mail holds sign-in codes and personal data, so the job table stores it encrypted. */
function toPayload({ cipher, settings }: Dependencies, mail: Mail): MailPayload {
  const { email, phone } = settings.policy.support;
  const text = `${mail.text}\n\nRumbu\nNeed help? Write to ${email} or call ${phone}.\n`;
  return { encryptedMail: cipher.encrypt(JSON.stringify({ ...mail, text })).toString('base64') };
}

function deliverMail({ cipher, mailer }: Dependencies, payload: MailPayload): Promise<void> {
  const json = cipher.decrypt(Buffer.from(payload.encryptedMail, 'base64')).toString();
  return mailer.sendMail(JSON.parse(json) as Mail);
}

export const sendMailJob = defineJob({
  name: 'sendMail',
  payloadSchema,
  priority: -10,
  run: deliverMail,
});

export const sendBulkMailJob = defineJob({
  name: 'sendBulkMail',
  payloadSchema,
  priority: 10,
  run: deliverMail,
});

/** Queues one mail ahead of all other jobs. */
export function queueMail(dependencies: Dependencies, mail: Mail): Promise<void> {
  return sendMailJob.enqueue(dependencies.db, toPayload(dependencies, mail));
}

/** Queues many mails behind all other jobs, so that they never delay a sign-in code. */
export function queueBulkMail(dependencies: Dependencies, mails: readonly Mail[]): Promise<void> {
  const payloads = mails.map((mail) => toPayload(dependencies, mail));
  return sendBulkMailJob.enqueueMany(dependencies.db, payloads);
}
