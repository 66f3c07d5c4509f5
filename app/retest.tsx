import { RetestScreen } from '@/features/study';

export default function RetestRoute() {
  return <RetestScreen />;
}
