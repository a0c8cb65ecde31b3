import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layouts } from '@/components/ui/layouts';
import { sectionsAt } from '@/constants/sections';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { keyMarks } from '@/services/keyboard';
import { OfflineKeepers } from './OfflineKeepers';
import { tabRouteName, TabBar } from './TabBar';

/** A tab that was left stays drawn under the open one, where the keyboard must not wander. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <View {...(!useIsFocused() && keyMarks.outOfReach)} style={layouts.fill}>
      {children}
    </View>
  );
}

export function SectionTabs(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const wide = useIsWide();
  const offered = sectionsAt('tab', side);

  return (
    <>
      <OfflineKeepers />
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
        screenLayout={({ children }) => <TabPage>{children}</TabPage>}
        tabBar={(props) => <TabBar {...props} tabs={offered} rail={wide} />}
      >
        {sectionsAt('tab').map((name) => (
          <Tabs.Protected key={name} guard={offered.includes(name)}>
            <Tabs.Screen name={tabRouteName(name)} options={{ title: t(`sections.${name}`) }} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </>
  );
}
