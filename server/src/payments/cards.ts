import { idSchema } from '@rumbu/contract';
import type { SavedCard } from '@rumbu/contract/api/payments';
import * as z from 'zod';
import type { Database } from '../database/connection';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies, TransactionScope } from '../dependencies';
import { NotFoundError } from '../errors';
import { createId } from '../ids';
import { defineJob } from '../jobs/job';
import { pauseCardSchedules } from '../schedules/pausing';
import type { CardTable } from './tables';

export type ChargeableCard = Pick<CardTable, 'id' | 'brand' | 'last4' | 'providerToken'>;

const selectSavedCard = definePreparedStatement<
  { memberId: string; cardId: string },
  ChargeableCard
>(
  'select_saved_card',
  `select id, brand, last4, provider_token from cards
   where id = $cardId and user_id = $memberId and removed_at is null
   for share`,
);

/** In a transaction, the card cannot be removed until that transaction ends. */
export async function findSavedCard(
  db: Database,
  memberId: string,
  cardId: string,
): Promise<ChargeableCard | undefined> {
  const [card] = await selectSavedCard(db, { memberId, cardId });
  return card;
}

export async function getSavedCard(
  db: Database,
  memberId: string,
  cardId: string,
): Promise<ChargeableCard> {
  const card = await findSavedCard(db, memberId, cardId);
  if (!card) throw new NotFoundError('card');
  return card;
}

export async function listCards(db: Database, memberId: string): Promise<SavedCard[]> {
  const cards = await db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('schedules')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('schedules.cardId', '=', 'cards.id')
        .where('state', '=', 'active')
        .$asScalar()
        .$notNull()
        .as('activeScheduleCount'),
    )
    .where('userId', '=', memberId)
    .where('removedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return cards.map((card) => ({ ...card, createdAt: card.createdAt.toISOString() }));
}

/** Returns the card's id. A token that the member has already saved keeps its card. */
export async function saveCard(
  { db, clock }: Dependencies,
  card: Pick<CardTable, 'userId' | 'brand' | 'last4' | 'providerToken'>,
): Promise<string> {
  const { id } = await db
    .insertInto('cards')
    .values({ ...card, id: createId(), createdAt: clock.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'providerToken'])
        .where('removedAt', 'is', null)
        .doUpdateSet(card),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const deleteGatewayCardJob = defineJob({
  name: 'deleteGatewayCard',
  payloadSchema: z.object({ cardId: idSchema }),
  async run({ db, gateway }, { cardId }) {
    // The gateway reuses the token when the member saves the same card again.
    const unusedCard = await db
      .selectFrom('cards')
      .leftJoin('cards as savedAgain', (join) =>
        join
          .onRef('savedAgain.userId', '=', 'cards.userId')
          .onRef('savedAgain.providerToken', '=', 'cards.providerToken')
          .on('savedAgain.removedAt', 'is', null),
      )
      .select('cards.providerToken')
      .where('cards.id', '=', cardId)
      .where('savedAgain.id', 'is', null)
      .executeTakeFirst();
    if (unusedCard) await gateway.deleteCard(unusedCard.providerToken);
  },
});

/** Pauses the card's schedules and deletes it at the gateway. Safe to repeat. */
export async function removeCard(
  scope: TransactionScope,
  memberId: string,
  cardId: string,
): Promise<void> {
  await scope.db
    .updateTable('cards')
    .set({ removedAt: scope.clock.now() })
    .where('id', '=', cardId)
    .where('userId', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('card'));
  await pauseCardSchedules(scope, cardId);
  await deleteGatewayCardJob.enqueue(scope.db, { cardId });
}
