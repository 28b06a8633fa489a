import type { AgentContributionRequest } from '@rumbu/contract/api/agent-contributions';
import { definePreparedStatement } from '../database/prepared';
import { FUNDING_REFUSAL_SQL } from './accounts';
import { POST_CREDIT_CTES } from './credits';

interface AgentCredit extends Omit<AgentContributionRequest, 'recordedAt'> {
  agentId: string;
  idempotencyKey: string;
  operation: string;
  requestHash: Buffer;
  contributionId: string;
  transactionId: string;
  transactionReference: string;
  fee: string;
  commission: string;
  noticeTitle: string;
  noticeBody: string;
  recordedAt: Date;
  now: Date;
}

/**
 * Claims the idempotency key and posts an agent's contribution, with its commission and its
 * notification, in one statement. Writes nothing and returns no row when the key exists or the
 * member is not a fundable member of this agent.
 */
export const insertAgentCredit = definePreparedStatement<
  AgentCredit,
  { isEnrolmentCommissionPending: boolean }
>(
  'insert_agent_credit',
  `with fundable_account as materialized (
     select account.id
     from users join accounts as account on account.owner_user_id = users.id and account.child_id is null
     where users.id = $memberId and users.agent_id = $agentId and ${FUNDING_REFUSAL_SQL} is null
     for no key update of account
   ),
   claimed_key as (
     insert into idempotency_keys (user_id, key, operation, request_hash, record_id, created_at)
     select $agentId, $idempotencyKey, $operation, $requestHash, $contributionId::uuid, $now::timestamptz
     from fundable_account
     on conflict do nothing
     returning key
   ),
   credit_input (
     id, reference, account_id, kind, contribution_type, amount, fee,
     source_reference, recorded_by_agent_id, clears_at, created_at
   ) as (
     select
       $transactionId::uuid, $transactionReference::text, fundable_account.id, 'agentRecorded',
       $type::text, $amount::numeric, $fee::numeric, $reference::text, $agentId, null::timestamptz, $now
     from fundable_account, claimed_key
   ),
   ${POST_CREDIT_CTES},
   contribution as (
     insert into agent_contributions (
       id, agent_id, member_id, reference, contribution_type, channel, amount, fee,
       state, transaction_id, recorded_at, created_at
     )
     select
       $contributionId, $agentId, $memberId, $reference, contribution_type, $channel, amount, fee,
       'credited', id, $recordedAt, created_at
     from posted_credit
   ),
   -- Both rows reuse the transaction's time-ordered id, which keeps their index inserts local.
   commission as (
     insert into commissions (id, agent_id, member_id, transaction_id, kind, amount, created_at)
     select id, $agentId, $memberId, id, 'contribution', $commission, created_at from posted_credit
   ),
   notification as (
     insert into notifications (id, user_id, title, body, subject, subject_id, created_at)
     select id, $memberId, $noticeTitle, $noticeBody, 'transaction', id, created_at from posted_credit
   )
   select exists (
     select from agent_enrolments where member_id = $memberId and is_commission_pending
   ) as is_enrolment_commission_pending
   from posted_credit`,
);
