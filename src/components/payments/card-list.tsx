import { formatCount, formatDate } from '@rumbu/contract';
import { formatCardReference, type SavedCard } from '@rumbu/contract/api/payments';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Card,
  IconButton,
  MessageView,
  QuestionDialog,
  Row,
  showNotice,
} from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { removeCard } from '@/services/payments';

function describeUse({ activeScheduleCount, createdAt }: SavedCard): string {
  if (activeScheduleCount === 0) return `Saved on ${formatDate(createdAt)}`;
  return `Pays ${formatCount(activeScheduleCount, 'schedule')}`;
}

function describeRemoval({ activeScheduleCount }: SavedCard): string {
  if (activeScheduleCount === 0) return 'You can save it again the next time you pay with it.';
  return `This will pause ${formatCount(activeScheduleCount, 'schedule')} that the card pays.`;
}

async function confirmRemoval(card: SavedCard): Promise<void> {
  await removeCard(card.id);
  await invalidateServerData();
  showNotice('Card removed');
}

export function CardList({ cards }: { cards: SavedCard[] }): ReactNode {
  const [cardToRemove, setCardToRemove] = useState<SavedCard | null>(null);
  if (cards.length === 0) {
    return (
      <MessageView
        icon="credit-card"
        title="No saved cards yet"
        message="Save a card when you add funds, to pay faster next time."
        action={{ label: 'Add funds', onPress: () => router.push('/add-fund') }}
      />
    );
  }
  return (
    <>
      <Card variant="rows">
        {cards.map((card) => (
          <Row
            key={card.id}
            icon="credit-card"
            title={formatCardReference(card)}
            subtitle={describeUse(card)}
            trailing={
              <IconButton
                icon="trash-2"
                tone="danger"
                label={`Remove ${card.brand} ending in ${card.last4}`}
                onPress={() => setCardToRemove(card)}
              />
            }
          />
        ))}
      </Card>
      <Banner
        tone="neutral"
        icon="lock"
        message="Rumbu never sees your full card number. To add a card, pay with it and choose to save it."
      />
      {cardToRemove && (
        <QuestionDialog
          icon="trash-2"
          tone="danger"
          title={`Remove ${formatCardReference(cardToRemove)}?`}
          message={describeRemoval(cardToRemove)}
          confirmLabel="Remove card"
          onConfirm={() => confirmRemoval(cardToRemove)}
          onClose={() => setCardToRemove(null)}
        />
      )}
    </>
  );
}
