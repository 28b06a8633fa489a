import { inviteeSchema } from '@rumbu/contract/staff/users';
import { closeDependencies } from '../dependencies';
import { RequestError } from '../errors';
import { provisionAdministrator } from '../staff/provisioning';
import { initializeProcess } from '../startup';

const [email, ...nameParts] = process.argv.slice(2);
const invitee = inviteeSchema.safeParse({ email, fullName: nameParts.join(' ') }).data;
if (!invitee) {
  console.error('Usage: npm run invite-administrator -- <email> <full name>');
  process.exit(2);
}

const dependencies = await initializeProcess();
try {
  const outcome = await provisionAdministrator(dependencies, invitee);
  console.log(`${invitee.email} was ${outcome}. The running server's worker sends the email.`);
} catch (error) {
  if (!(error instanceof RequestError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await closeDependencies(dependencies);
}
