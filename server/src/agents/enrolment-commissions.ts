import { ENROLMENT_COMMISSION_THRESHOLD } from '@rumbu/contract/api/commissions';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';

/**
 * Awards the commission of each enrolment whose member has paid in the threshold, by any means.
 * As a sweep it covers every member; `memberId` limits it to one.
 */
export async function awardEnrolmentCommissions(
  { db, settings }: Dependencies,
  memberId?: string,
): Promise<void> {
  await sql`
    with earned as (
      update agent_enrolments set is_commission_pending = false
      from accounts cross join lateral (
        select
          sum(credit.amount - coalesce(
            (select sum(amount) from transactions where reversed_transaction_id = credit.id), 0
          )) as amount,
          (array_agg(credit.id order by credit.sequence_number desc))[1] as last_transaction_id,
          max(credit.created_at) as last_paid_at
        from transactions as credit
        where credit.account_id = accounts.id and credit.contribution_type is not null
      ) as contributed
      where accounts.owner_user_id = agent_enrolments.member_id
        and agent_enrolments.is_commission_pending
        and contributed.amount >= ${ENROLMENT_COMMISSION_THRESHOLD}
        -- The running total includes rewards, so it only selects the accounts worth adding up.
        and accounts.id = any (array(
          select funded.id
          from agent_enrolments as pending
          join accounts as funded on funded.owner_user_id = pending.member_id
          where pending.is_commission_pending
            and funded.child_id is null
            and funded.paid_in >= ${ENROLMENT_COMMISSION_THRESHOLD}
            and ${memberId ? sql`pending.member_id = ${memberId}` : sql`true`}
        ))
      returning agent_id, member_id, last_transaction_id, last_paid_at
    )
    insert into commissions (agent_id, member_id, transaction_id, created_at, kind, amount)
    select *, 'enrolment', ${settings.policy.enrolmentCommission} from earned
  `.execute(db);
}
