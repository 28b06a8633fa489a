import { getErrorMessage, isRefusal } from '@rumbu/contract';
import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { AlertCircle, AlertTriangle, CheckCircle, Info, type Icon } from 'react-feather';
import { Button } from './button';

const TONE_ICONS: Partial<Record<Tone, Icon>> = {
  success: CheckCircle,
  warning: AlertTriangle,
  danger: AlertCircle,
};

interface BannerProps {
  tone?: Tone;
  title?: string;
  message: ReactNode;
  action?: ReactNode;
}

export function Banner({ tone = 'info', title, message, action }: BannerProps): ReactNode {
  const ToneIcon = TONE_ICONS[tone] ?? Info;
  return (
    <div className="banner" data-tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
      <ToneIcon size={18} aria-hidden />
      <div className="banner-text">
        {title && <strong>{title}</strong>}
        <p>{message}</p>
      </div>
      {action}
    </div>
  );
}

/** Renders nothing without an error. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  if (!error) return null;
  const canRetry = onRetry && !isRefusal(error);
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={
        canRetry && (
          <Button label="Retry" variant="text" tone="danger" size="small" onClick={onRetry} />
        )
      }
    />
  );
}
