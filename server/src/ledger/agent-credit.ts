import type { AgentContributionRequest } from '@rumbu/contract/api/agent-contributions';
import pg from 'pg';
import { batchCalls } from '../database/batch';
import type { Database } from '../database/connection';
import { definePreparedStatement } from '../database/prepared';
import { FUNDING_REFUSAL_SQL } from './accounts';
import { POST_CREDIT_CTES } from './credits';

interface AgentCredit extends Omit<AgentContributionRequest, 'recordedAt'> {
  agentId: string;
  idempotencyKey: string;
  operation: string;
  /** In hexadecimal. */
  requestHash: string;
  contributionId: string;
  transactionId: string;
  transactionReference: string;
  fee: string;
  commission: string;
  noticeTitle: string;
  noticeBody: string;
  /** Since 1970. A device can send the year 0, which PostgreSQL cannot read as text. */
  recordedAtSeconds: number;
  receivedAt: string;
}

interface PostedAgentCredit {
  transactionId: string;
  isEnrolmentCommissionPending: boolean;
}

/** Resolves to undefined when it posted nothing. */
export type AgentCreditPoster = (credit: AgentCredit) => Promise<PostedAgentCredit | undefined>;

/**
 * Claims each credit's idempotency key and posts it, with its commission and its notification, in
 * one statement. Skips a credit whose key exists or whose member is not a fundable member of its agent.
 */
const insertAgentCredits = definePreparedStatement<{ credits: string }, PostedAgentCredit>(
  'insert_agent_credits',
  `with fundable as materialized (
     select credit.*, account.id as account_id
     from json_to_recordset($credits) as credit (
       "agentId" uuid, "memberId" uuid, "idempotencyKey" text, operation text, "requestHash" text,
       "contributionId" uuid, "transactionId" uuid, "transactionReference" text, reference text,
       type text, channel text, amount numeric, fee numeric, commission numeric,
       "noticeTitle" text, "noticeBody" text, "recordedAtSeconds" float8, "receivedAt" timestamptz
     )
     join users on users.id = "memberId" and users.agent_id = "agentId"
     join accounts as account on account.owner_user_id = users.id and account.child_id is null
     where ${FUNDING_REFUSAL_SQL} is null
     order by account.id for no key update of account
   ),
   claimed_key as (
     insert into idempotency_keys (user_id, key, operation, request_hash, record_id, created_at)
     select "agentId", "idempotencyKey", operation, decode("requestHash", 'hex'), "contributionId", "receivedAt"
     from fundable order by "agentId", "idempotencyKey"
     on conflict do nothing
     returning record_id
   ),
   claimed as (
     select fundable.* from fundable join claimed_key on record_id = "contributionId"
   ),
   credit_input (
     id, reference, account_id, kind, contribution_type, amount, fee,
     source_reference, recorded_by_agent_id, clears_at, created_at
   ) as (
     select
       "transactionId", "transactionReference", account_id, 'agentRecorded', type, amount, fee,
       reference, "agentId", null::timestamptz, "receivedAt"
     from claimed
   ),
   ${POST_CREDIT_CTES},
   contribution as (
     insert into agent_contributions (
       id, agent_id, member_id, reference, contribution_type, channel, amount, fee,
       state, transaction_id, recorded_at, created_at
     )
     select
       "contributionId", "agentId", "memberId", reference, type, channel, amount, fee,
       'credited', "transactionId", to_timestamp("recordedAtSeconds"), "receivedAt"
     from claimed order by reference
   ),
   -- Both rows reuse the transaction's time-ordered id, which keeps their index inserts local.
   commission as (
     insert into commissions (id, agent_id, member_id, transaction_id, kind, amount, created_at)
     select "transactionId", "agentId", "memberId", "transactionId", 'contribution', commission, "receivedAt"
     from claimed
   ),
   notification as (
     insert into notifications (id, user_id, title, body, subject, subject_id, created_at)
     select "transactionId", "memberId", "noticeTitle", "noticeBody", 'transaction', "transactionId", "receivedAt"
     from claimed
   )
   select "transactionId", exists (
     select from agent_enrolments where member_id = "memberId" and is_commission_pending
   ) as is_enrolment_commission_pending
   from claimed`,
);

async function postAgentCredits(
  db: Database,
  credits: readonly AgentCredit[],
): Promise<(PostedAgentCredit | undefined)[]> {
  const rows = await insertAgentCredits(db, { credits: JSON.stringify(credits) });
  const rowsById = new Map(rows.map((row) => [row.transactionId, row]));
  return credits.map(({ transactionId }) => rowsById.get(transactionId));
}

/**
 * Concurrent credits share one statement and one commit. One credit can make PostgreSQL refuse that
 * statement, with a used reference for example, so each is then tried alone.
 */
export function createAgentCreditPoster(db: Database): AgentCreditPoster {
  const postInBatch = batchCalls((credits: readonly AgentCredit[]) =>
    postAgentCredits(db, credits),
  );
  return (credit) =>
    postInBatch(credit).catch(async (error: unknown) => {
      if (!(error instanceof pg.DatabaseError)) throw error;
      const [posted] = await postAgentCredits(db, [credit]);
      return posted;
    });
}
