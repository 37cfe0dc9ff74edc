import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';
import { useAccountSummary } from '@/hooks/useAccountSummary';

function BadgedTabBar(props: Omit<ComponentProps<typeof TabBar>, 'needsYouCount'>): ReactElement {
  const summary = useAccountSummary();
  return <TabBar {...props} needsYouCount={summary.status === 'ready' ? summary.value.needsYouItems.length : 0} />;
}

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BadgedTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="needs-you" />
      <Tabs.Screen name="campaigns" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
