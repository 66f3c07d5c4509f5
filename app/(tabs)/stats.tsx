import { StatsScreen } from '@/features/stats';

export default function StatsRoute() {
  return <StatsScreen />;
}
