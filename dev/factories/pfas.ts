import { getToday } from '../../server/src/clock';
import { runInTransaction, type Dependencies } from '../../server/src/dependencies';
import { createId, createReadableCode } from '../../server/src/ids';
import { publishPrice } from '../../server/src/ledger/prices';

/** Publishes `price` for the clock's date. Each date takes one price. */
export function publishTodaysPrice(
  dependencies: Dependencies,
  pfaId: string,
  price: string,
): Promise<string> {
  return runInTransaction(dependencies, (scope) =>
    publishPrice(scope, { pfaId, price, priceDate: getToday(scope) }),
  );
}

/** The opening price is dated far back by default, so that a price for any later date replaces it. */
export async function createPfa(
  dependencies: Dependencies,
  options: { name?: string; price?: string; priceDate?: string } = {},
): Promise<{ id: string; name: string }> {
  const { price = '1.0000', priceDate = '2020-01-01' } = options;
  const pfa = { id: createId(), name: options.name ?? `${createReadableCode(6)} Pensions` };
  await runInTransaction(dependencies, async (scope) => {
    await scope.db.insertInto('pfas').values(pfa).execute();
    await publishPrice(scope, { pfaId: pfa.id, price, priceDate });
  });
  return pfa;
}
