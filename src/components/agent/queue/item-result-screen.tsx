import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui';
import { goBack } from '@/utils/navigation';
import { ItemDetail } from './item-detail';

/** Replaces a form once its item is in the queue. */
export function ItemResultScreen({ title, itemId }: { title: string; itemId: string }): ReactNode {
  return (
    <Screen
      title={title}
      navigation="close"
      footer={<Button label="Done" size="large" onPress={goBack} />}
    >
      <ItemDetail itemId={itemId} />
    </Screen>
  );
}
