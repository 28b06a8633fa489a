import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { CardList } from '@/components/payments/card-list';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { cardsQuery } from '@/services/payments';

export default function CardsScreen(): ReactNode {
  const query = useScreenQuery(cardsQuery);
  return (
    <Screen overline="Payments" title="Cards" onRefresh={query.refetch}>
      <QueryView query={query}>{({ cards }) => <CardList cards={cards} />}</QueryView>
    </Screen>
  );
}
