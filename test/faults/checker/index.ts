import { hash } from 'node:crypto';
import type { ApiClient } from '@rumbu/contract/client';
import { staffDocumentsApi } from '@rumbu/contract/staff/documents';
import type { Database } from '../../../server/src/database/connection';
import type { History } from '../history';
import { listBacklog } from './backlog';
import { checkCharges } from './charges';
import { listPostings, type Evidence } from './evidence';
import {
  UNBALANCED_TRANSACTIONS,
  WRONG_POSTINGS,
  WRONG_RECORD_COUNTS,
  WRONG_STORED_TOTALS,
} from './ledger';
import { checkOperations } from './operations';

async function listMessages(db: Database, query): Promise<string[]> {
  const { rows } = await query.execute(db);
  return rows.map(({ message }) => message);
}

async function listDamagedDocuments(callAsAdministrator: ApiClient, history: History) {
  const messages: string[] = [];
  for (const [documentId, expectedHash] of history.documentHashes) {
    try {
      const request = { params: { documentId } };
      const content = await callAsAdministrator(staffDocumentsApi.downloadDocument, request);
      if (hash('sha256', content) !== expectedHash) messages.push(`${documentId} has changed`);
    } catch (error) {
      messages.push(`${documentId} does not open: ${error.message}`);
    }
  }
  return messages;
}

/**
 * Returns the violations by name, so `{}` is a pass. It uses none of the server's rules or reports:
 * a mistake in one of those must not hide itself.
 */
export async function findViolations(
  db: Database,
  callAsAdministrator: ApiClient,
  evidence: Evidence,
): Promise<Record<string, string[]>> {
  const postings = await listPostings(db);
  const results = {
    unbalancedTransaction: await listMessages(db, UNBALANCED_TRANSACTIONS),
    wrongPosting: await listMessages(db, WRONG_POSTINGS),
    wrongStoredTotals: await listMessages(db, WRONG_STORED_TOTALS),
    wrongRecordCount: await listMessages(db, WRONG_RECORD_COUNTS),
    ...checkOperations(evidence.history, postings),
    ...checkCharges(evidence, postings),
    backlog: await listBacklog(db, evidence),
    damagedDocument: await listDamagedDocuments(callAsAdministrator, evidence.history),
  };
  return Object.fromEntries(Object.entries(results).filter(([, messages]) => messages.length > 0));
}
