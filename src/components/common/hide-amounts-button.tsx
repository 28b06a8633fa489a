import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { usePreference } from '@/hooks/use-preference';

/** The eye on a headline card. */
export function HideAmountsButton(): ReactNode {
  const [areAmountsHidden, setAreAmountsHidden] = usePreference('areAmountsHidden');
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off' : 'eye'}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      tone="onGradient"
      onPress={() => setAreAmountsHidden(!areAmountsHidden)}
    />
  );
}
