import { TabNavigator } from '@/features/shell';

export default function TabsRoute() {
  return <TabNavigator />;
}
