import { ADULT_AGE, getAge } from '@rumbu/contract';
import { sql } from 'kysely';
import { getToday } from '../clock';
import type { Dependencies } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';

const HAS_CLEAN_CERTIFICATE = sql<boolean>`exists (
  select from documents where documents.child_id = children.id and documents.scan_status = 'clean'
)`;

/** Refuses unless the child is under 18 and has a birth certificate that scanned clean. */
export async function assertChildFundable(
  dependencies: Dependencies,
  childId: string,
): Promise<void> {
  const { fullName, dateOfBirth, hasCleanCertificate } = await dependencies.db
    .selectFrom('children')
    .select(['fullName', 'dateOfBirth', HAS_CLEAN_CERTIFICATE.as('hasCleanCertificate')])
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(() => new NotFoundError('child'));
  if (getAge(dateOfBirth, getToday(dependencies)) >= ADULT_AGE) {
    const message = `${fullName} has turned ${ADULT_AGE}, so this account takes no more payments.`;
    throw new RefusalError('child_is_adult', message);
  }
  if (!hasCleanCertificate) {
    const message = `You can add funds for ${fullName} once the birth certificate passes its scan.`;
    throw new RefusalError('certificate_required', message);
  }
}
