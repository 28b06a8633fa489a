import type { TransactionScope } from '../dependencies';
import type { ScanVerdict } from '../documents/scanner';
import { notifyUser } from '../notifications/notify';

export async function notifyCertificateScanned(
  scope: TransactionScope,
  childId: string,
  verdict: ScanVerdict,
): Promise<void> {
  const { parentUserId, fullName } = await scope.db
    .selectFrom('children')
    .select(['parentUserId', 'fullName'])
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  const messages = {
    clean: {
      title: 'Birth certificate accepted',
      body: `The birth certificate of ${fullName} passed our virus scan.`,
    },
    rejected: {
      title: 'Upload the birth certificate again',
      body: `The file you sent for ${fullName} did not pass our virus scan. Upload another copy or take a photo of it.`,
    },
  };
  await notifyUser(scope, {
    ...messages[verdict],
    userId: parentUserId,
    subject: 'child',
    subjectId: childId,
  });
}
