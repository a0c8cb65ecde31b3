import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionsAt } from '@/constants/sections';
import { useIsWide } from '@/hooks/useIsWide';
import { useSession } from '@/hooks/useSession';
import { OfflineKeepers } from './OfflineKeepers';
import { tabRouteName, TabBar } from './TabBar';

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
