import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { QuestionDialog } from '@/components/ui';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Deletes a stored draft before the screen closes. */
  onDiscard?: () => Promise<void>;
}

/** Asks before the user leaves a screen with typed text. Pass `form.isDirty && !form.isSubmitting`. */
export function DiscardGuard({ hasUnsavedChanges, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <QuestionDialog
      icon="trash-2"
      tone="danger"
      title="Discard what you typed?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={async () => {
        await onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
