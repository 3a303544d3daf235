import { Tabs } from 'expo-router/js-tabs';
import TabBar from '../../../src/components/TabBar';
import { useUnreadCounts } from '../../../src/hooks/useUnreadCounts';

export default function TabLayout() {
  const { messageCount } = useUnreadCounts();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: 'Explore', iconName: 'map-search-outline' }} />
      <Tabs.Screen name="listings" options={{ title: 'Listings', iconName: 'barn' }} />
      <Tabs.Screen
        name="chats"
        options={{ title: 'Chats', iconName: 'message-text-outline', tabBarBadge: messageCount }}
      />
      <Tabs.Screen name="market" options={{ title: 'Market', iconName: 'storefront-outline' }} />
      <Tabs.Screen
        name="profile"
        options={{ title: 'Profile', iconName: 'account-circle-outline' }}
      />
    </Tabs>
  );
}
