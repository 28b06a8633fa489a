import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, ErrorBanner, type Detail } from '@/components/ui';
import { useDevice } from '@/contexts/device';

interface ShareTextButtonProps {
  label: string;
  heading: string;
  details: readonly Detail[];
}

/** Shares plain text, which an SMS can carry where there is no data signal. */
export function ShareTextButton({ label, heading, details }: ShareTextButtonProps): ReactNode {
  const { sharing } = useDevice();
  const lines = details.filter(({ value }) => value).map((line) => `${line.label}: ${line.value}`);
  const { mutate, error } = useMutation({
    mutationFn: () => sharing.shareText([heading, '', ...lines].join('\n')),
  });
  return (
    <>
      <ErrorBanner error={error} onRetry={mutate} />
      <Button label={label} icon="share-2" variant="outline" onPress={mutate} />
    </>
  );
}
