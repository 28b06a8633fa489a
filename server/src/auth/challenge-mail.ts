import { CODE_LIFETIME_MINUTES } from '@rumbu/contract/rules/sign-in';
import type { TransactionScope } from '../dependencies';
import type { Mail } from '../mail/mailer';
import { queueMail } from '../mail/queue';
import type { ChallengeTable } from './tables';
import { canSetPasswordByCode, findUserByEmail } from './user-lookup';

type Recipient = Pick<ChallengeTable, 'purpose' | 'realm' | 'email'>;
type MailContent = Omit<Mail, 'to'>;

const CODE_USES: Record<Recipient['purpose'], string> = {
  signIn: 'sign in to Rumbu',
  register: 'finish creating your Rumbu account',
  setPassword: 'choose your Rumbu password',
};

const ALREADY_REGISTERED_MAIL: MailContent = {
  subject: 'You already have a Rumbu account',
  text: [
    'Someone tried to create a Rumbu account with this email, but you already have one.',
    'If it was you, go back and sign in. Choose "Forgot password?" if you need a new password, or "Activate your account" if an agent enrolled you.',
    'If it was not you, there is nothing to do.',
  ].join('\n\n'),
};

const RESET_UNAVAILABLE_MAIL: MailContent = {
  subject: 'About your Rumbu password',
  text: [
    'Someone asked for a code to set your Rumbu password. For your account, a Rumbu administrator has to start the reset. Contact us, then ask for the code again.',
    'If it was not you, there is nothing to do.',
  ].join('\n\n'),
};

function buildCodeMail(purpose: Recipient['purpose'], code: string): MailContent {
  return {
    subject: 'Your Rumbu code',
    text: [
      `Your code is ${code}`,
      `Use it within ${CODE_LIFETIME_MINUTES} minutes to ${CODE_USES[purpose]}.`,
      'Never share it. No Rumbu agent or employee will ask you for it.',
    ].join('\n\n'),
  };
}

async function selectMailContent(
  { db }: TransactionScope,
  { purpose, realm, email }: Recipient,
  code: string,
): Promise<MailContent | null> {
  const codeMail = buildCodeMail(purpose, code);
  if (purpose === 'signIn') return codeMail;
  const user = await findUserByEmail(db, realm, email);
  if (purpose === 'register') return user ? ALREADY_REGISTERED_MAIL : codeMail;
  if (!user) return null;
  return (await canSetPasswordByCode(db, user)) ? codeMail : RESET_UNAVAILABLE_MAIL;
}

/** Emails the code, or the reason that there is none. Only the mailbox's owner learns which. */
export async function queueChallengeMail(
  scope: TransactionScope,
  recipient: Recipient,
  code: string,
): Promise<void> {
  const content = await selectMailContent(scope, recipient, code);
  if (content) await queueMail(scope, { ...content, to: recipient.email });
}
