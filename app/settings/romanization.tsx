import { RomanizationScreen } from '@/features/settings';

export default function RomanizationRoute() {
  return <RomanizationScreen />;
}
