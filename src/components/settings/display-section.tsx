import type { ReactNode } from 'react';
import { Card, Section, SegmentedControl, SwitchRow, type Option } from '@/components/ui';
import { usePreference } from '@/hooks/use-preference';
import type { Preferences } from '@/services/preferences';

const THEME_OPTIONS: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DisplaySection(): ReactNode {
  const [theme, setTheme] = usePreference('theme');
  const [areAmountsHidden, setAreAmountsHidden] = usePreference('areAmountsHidden');
  return (
    <>
      <Section title="Theme">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </Section>
      <Section title="Privacy">
        <Card variant="rows">
          <SwitchRow
            icon="eye-off"
            tone="info"
            title="Hide amounts"
            subtitle="For when others can see your screen"
            value={areAmountsHidden}
            onChange={setAreAmountsHidden}
          />
        </Card>
      </Section>
    </>
  );
}
