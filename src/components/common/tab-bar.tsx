import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GradientFill, Icon, Text, Touchable, type Action, type IconName } from '@/components/ui';
import { CORNER, ELEVATION, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useSessionValue } from '@/contexts/session';
import { useIdleCallback } from '@/hooks/use-idle-callback';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { CountBadge } from './count-badge';

export interface TabDefinition {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
  /** Mounts the screen when the unlocked app is first idle. It loads no data until it is opened. */
  isPreloaded?: boolean;
  /** Called when a finger lands on the tab, before its screen opens. */
  prefetchData?: () => void;
}

export interface TabBarContent {
  tabs: readonly TabDefinition[];
  /** The raised disc. It opens a screen above the tabs. */
  mainAction: Action;
}

const DISC_SIZE = 54;

function TabLabel({ label, isActive }: { label: string; isActive: boolean }): ReactNode {
  return (
    <Text
      variant="small"
      tone={isActive ? 'primary' : 'muted'}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
      style={styles.label}
    >
      {label}
    </Text>
  );
}

/** A bottom bar on phones and a side rail on tablets. */
export function TabBar({
  tabs,
  mainAction,
  state,
  navigation,
  insets,
}: TabBarContent & BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const isRail = useIsTablet();
  const itemStyle = [styles.item, !isRail && styles.barItem];
  const colors = { backgroundColor: palette.card, borderColor: palette.hairline };

  const isUnlocked = useSessionValue(({ lockReason }) => lockReason === null);
  useIdleCallback(() => {
    for (const { name, isPreloaded } of tabs) if (isPreloaded) navigation.preload(name);
  }, isUnlocked);

  const tabItems = tabs.map(({ name, label, icon, badgeCount = 0, prefetchData }) => {
    const isActive = state.routes[state.index]?.name === name;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
        onPressIn={prefetchData}
        onPress={() => navigation.navigate(name)}
        style={itemStyle}
      >
        <View
          style={[styles.iconPill, isActive && { backgroundColor: palette.tones.primary.tint }]}
        >
          <Icon name={icon} tone={isActive ? 'primary' : 'muted'} />
          <CountBadge count={badgeCount} />
        </View>
        <TabLabel label={label} isActive={isActive} />
      </Touchable>
    );
  });
  const mainItem = (
    <Touchable
      role="tab"
      aria-selected={false}
      onPress={() => mainAction.onPress()}
      style={[styles.item, !isRail && styles.raisedItem]}
    >
      <View style={styles.disc}>
        <GradientFill colors={palette.buttonGradient} />
        <Icon name="plus" size={26} tone="onGradient" />
      </View>
      <TabLabel label={mainAction.label} isActive={false} />
    </Touchable>
  );

  if (isRail) {
    return (
      <View style={[styles.rail, colors]}>
        <ScrollView role="tablist" contentContainerStyle={styles.railItems}>
          {mainItem}
          {tabItems}
        </ScrollView>
      </View>
    );
  }
  const middleIndex = Math.ceil(tabItems.length / 2);
  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      <View style={styles.barSide}>{tabItems.slice(0, middleIndex)}</View>
      {mainItem}
      <View style={styles.barSide}>{tabItems.slice(middleIndex)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { width: 104, borderRightWidth: StyleSheet.hairlineWidth },
  railItems: { paddingVertical: SPACE[3], gap: SPACE[2] },
  item: { alignItems: 'center', gap: 2, paddingVertical: SPACE[2] },
  // Equal sides centre the disc. Within a side, a longer label gets a wider tab.
  barSide: { flex: 1, flexDirection: 'row' },
  barItem: { flexGrow: 1, flexShrink: 1 },
  label: { letterSpacing: -0.2 },
  raisedItem: { minWidth: '20%', marginTop: -SPACE[6] },
  iconPill: {
    width: TOUCH_TARGET,
    height: 30,
    borderRadius: CORNER.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    boxShadow: ELEVATION.raised,
  },
});
