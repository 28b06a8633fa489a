import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import type { Icon } from 'react-feather';
import { Link } from 'react-router';

export interface ButtonAppearance {
  label: string;
  /** `gradient` is for the one main action of a page or dialog. The default is `tinted`. */
  variant?: 'gradient' | 'tinted' | 'outline' | 'text';
  tone?: Tone;
  /** `small` is for table rows and card headers. */
  size?: 'regular' | 'small';
  icon?: Icon;
}

export interface ButtonProps extends ButtonAppearance {
  type?: 'button' | 'submit';
  isBusy?: boolean;
  disabled?: boolean;
  onClick?: () => unknown;
}

function getStyleAttributes({
  variant = 'tinted',
  tone = 'primary',
  size = 'regular',
}: ButtonAppearance): Record<string, string> {
  return { className: 'button', 'data-variant': variant, 'data-tone': tone, 'data-size': size };
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon: ButtonIcon, type = 'button', isBusy, disabled, onClick } = props;
  return (
    // A busy button stays enabled, because disabling it would drop the keyboard focus.
    <button
      {...getStyleAttributes(props)}
      type={type}
      disabled={disabled}
      aria-busy={isBusy}
      onClick={isBusy ? undefined : () => onClick?.()}
    >
      {isBusy ? <span className="spinner" /> : ButtonIcon && <ButtonIcon size={16} aria-hidden />}
      {label}
    </button>
  );
}

export function ButtonLink(props: ButtonAppearance & { to: string }): ReactNode {
  const { label, icon: ButtonIcon, to } = props;
  return (
    <Link {...getStyleAttributes(props)} to={to}>
      {ButtonIcon && <ButtonIcon size={16} aria-hidden />}
      {label}
    </Link>
  );
}
