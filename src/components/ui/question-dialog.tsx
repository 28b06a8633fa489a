import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Dialog, type DialogProps } from './dialog';
import { ErrorBanner } from './error-banner';

interface QuestionDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
}

export function QuestionDialog(props: QuestionDialogProps): ReactNode {
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, children, ...dialogProps } = props;
  const { mutate, error, isPending } = useMutation({
    mutationFn: async () => {
      await onConfirm();
    },
    onSuccess: () => props.onClose(),
  });
  return (
    <Dialog icon="help-circle" {...dialogProps}>
      {children}
      <ErrorBanner error={error} onRetry={mutate} />
      <Button
        label={confirmLabel}
        tone={props.tone === 'danger' ? 'danger' : 'primary'}
        isBusy={isPending}
        onPress={mutate}
      />
      <Button label={cancelLabel} variant="grey" onPress={props.onClose} />
    </Dialog>
  );
}
