import { ADULT_AGE, Decimal, getAge } from '@rumbu/contract';
import type { Child, ChildStatus } from '@rumbu/contract/api/children';
import { sql } from 'kysely';
import { getToday } from '../clock';
import type { Dependencies } from '../dependencies';
import { toDocumentSummary } from '../documents/storage';
import { NotFoundError } from '../errors';

const HAS_TRANSACTIONS = sql<boolean>`exists (
  select from transactions where transactions.account_id = account_values.id
)`.as('hasTransactions');

function getChildStatus(child: Omit<Child, 'status'>): ChildStatus {
  const { age, account, documents, latestHandover } = child;
  if (age >= ADULT_AGE) {
    if (latestHandover?.state === 'requested') return 'handoverRequested';
    // A late payment or a price correction can refill an account that was handed over.
    const isEmpty = new Decimal(account.totalValue).isZero();
    return latestHandover?.state === 'completed' && isEmpty ? 'handedOver' : 'handoverDue';
  }
  const scanStatuses = documents
    .filter(({ uploadState }) => uploadState === 'uploaded')
    .map(({ scanStatus }) => scanStatus);
  if (scanStatuses.includes('clean')) return 'active';
  return scanStatuses.includes('pending') ? 'certificateInScan' : 'certificateNeeded';
}

/** The parent's children, eldest first. */
export async function listChildren(dependencies: Dependencies, parentId: string): Promise<Child[]> {
  const { db } = dependencies;
  const rows = await db
    .selectFrom('children')
    .innerJoin('accountValues', 'accountValues.childId', 'children.id')
    .select(['children.id as childId', 'fullName', 'dateOfBirth', HAS_TRANSACTIONS])
    .select(['accountValues.id', 'pfaName', 'totalValue', 'balance', 'growth', 'priceDate'])
    .where('parentUserId', '=', parentId)
    .orderBy('dateOfBirth')
    .orderBy('children.id')
    .execute();
  if (rows.length === 0) return [];

  const childIds = rows.map(({ childId }) => childId);
  const documents = await db
    .selectFrom('documents')
    .selectAll()
    .where('childId', 'in', childIds)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const handovers = await db
    .selectFrom('childHandovers')
    .selectAll()
    .where('childId', 'in', childIds)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

  return rows.map(({ childId, fullName, dateOfBirth, hasTransactions, ...account }) => {
    const age = getAge(dateOfBirth, getToday(dependencies));
    const handover = handovers.find((row) => row.childId === childId);
    const child = {
      id: childId,
      fullName,
      dateOfBirth,
      age,
      canEditDetails: !hasTransactions && age < ADULT_AGE,
      account,
      documents: documents.filter((row) => row.childId === childId).map(toDocumentSummary),
      latestHandover: handover
        ? { ...handover, createdAt: handover.createdAt.toISOString() }
        : null,
    };
    return { ...child, status: getChildStatus(child) };
  });
}

export async function getChild(
  dependencies: Dependencies,
  parentId: string,
  childId: string,
): Promise<Child> {
  const child = (await listChildren(dependencies, parentId)).find(({ id }) => id === childId);
  if (!child) throw new NotFoundError('child');
  return child;
}
