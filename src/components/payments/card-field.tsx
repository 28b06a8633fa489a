import { formatCardReference, type SavedCard } from '@rumbu/contract/api/payments';
import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import type { ReactNode } from 'react';
import { Card, RadioRow } from '@/components/ui';

/** Its value is a saved card's id, or null for a new card. */
export function CardField({
  cards,
  value,
  onChange,
}: FieldBinding<string | null> & { cards: SavedCard[] }): ReactNode {
  return (
    <Card variant="rows" role="radiogroup" aria-label="Card">
      {cards.map((card) => (
        <RadioRow
          key={card.id}
          icon="credit-card"
          title={formatCardReference(card)}
          isSelected={card.id === value}
          onPress={() => onChange(card.id)}
        />
      ))}
      <RadioRow
        icon="plus"
        tone="neutral"
        title="New card"
        subtitle="Enter it on the next page"
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
    </Card>
  );
}
