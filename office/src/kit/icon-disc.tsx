import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import type { Icon } from 'react-feather';

interface IconDiscProps {
  icon: Icon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconDisc({ icon: DiscIcon, tone = 'primary', size }: IconDiscProps): ReactNode {
  return (
    <span className="icon-disc" data-tone={tone} data-size={size}>
      <DiscIcon size={size === 'large' ? 28 : 20} aria-hidden />
    </span>
  );
}
