import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="listen" />
      <Tabs.Screen name="watch" />
      <Tabs.Screen name="learn" />
      <Tabs.Screen name="community" />
    </Tabs>
  );
}
