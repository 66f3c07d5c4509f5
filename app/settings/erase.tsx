import { EraseScreen } from '@/features/settings';

export default function EraseRoute() {
  return <EraseScreen />;
}
