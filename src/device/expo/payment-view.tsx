import { useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PaymentViewProps } from '../types';

export function PaymentView({
  paymentUrl,
  returnUrl,
  onReturn,
  onLoadError,
}: PaymentViewProps): ReactNode {
  // Both navigation callbacks can report the same return.
  const hasReportedReturn = useRef(false);

  function handleNavigation({ url }: { url: string }): boolean {
    if (!url.startsWith(returnUrl)) return true;
    if (!hasReportedReturn.current) onReturn();
    hasReportedReturn.current = true;
    return false;
  }

  return (
    <WebView
      source={{ uri: paymentUrl }}
      // Banks' 3-D Secure frames load about:srcdoc, which the default list hands to the system.
      originWhitelist={['http://*', 'https://*', 'about:*']}
      incognito
      startInLoadingState
      onShouldStartLoadWithRequest={handleNavigation}
      // Android does not report a form POST or its redirect through the callback above.
      onNavigationStateChange={handleNavigation}
      onError={onLoadError}
      // A phone that is short of memory kills the page's process and leaves the view blank.
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
