import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/contexts/appearance';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { TabBar, type TabBarContent } from './tab-bar';
import { TopBar } from './top-bar';

interface TabNavigatorProps extends TabBarContent {
  topBarAction?: ReactNode;
}

export function TabNavigator({ tabs, mainAction, topBarAction }: TabNavigatorProps): ReactNode {
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const sceneStyle = { backgroundColor: usePalette().page, paddingBottom: isTablet ? bottom : 0 };
  return (
    <>
      <TopBar>{topBarAction}</TopBar>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarPosition: isTablet ? 'left' : 'bottom',
          sceneStyle,
        }}
        tabBar={(barProps) => <TabBar {...barProps} tabs={tabs} mainAction={mainAction} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </>
  );
}
