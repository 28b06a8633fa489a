import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PaymentViewProps } from '../types';

export function PaymentView({
  paymentUrl,
  returnUrl,
  onReturn,
  onLoadError,
}: PaymentViewProps): ReactNode {
  function handleNavigation({ url }: { url: string }): boolean {
    const hasReturned = url.startsWith(returnUrl);
    if (hasReturned) onReturn();
    return !hasReturned;
  }

  return (
    <WebView
      source={{ uri: paymentUrl }}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not report a form POST or its redirect through the callback above.
      onNavigationStateChange={handleNavigation}
      onError={onLoadError}
    />
  );
}
