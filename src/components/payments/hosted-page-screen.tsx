import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { MessageView } from '@/components/ui';
import { useDevice } from '@/contexts/device';

interface HostedPageScreenProps {
  paymentUrl: string;
  returnUrl: string;
  /** The page finished, or the member closed it. */
  onExit: () => void;
}

export function HostedPageScreen({ onExit, ...urls }: HostedPageScreenProps): ReactNode {
  const { PaymentView } = useDevice();
  const [hasLoadError, setHasLoadError] = useState(false);
  return (
    <Screen
      overline="Secure payment"
      title="Card details"
      navigation="close"
      onNavigate={onExit}
      isScrollable={false}
    >
      {hasLoadError ? (
        <MessageView
          icon="wifi-off"
          tone="danger"
          title="The card page did not load"
          message="Check your internet connection. You will not be charged twice."
          action={{ label: 'Retry', onPress: () => setHasLoadError(false) }}
        />
      ) : (
        <PaymentView {...urls} onReturn={onExit} onLoadError={() => setHasLoadError(true)} />
      )}
    </Screen>
  );
}
