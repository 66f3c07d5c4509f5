import { LookupScreen } from '@/features/ai';

export default function LookupRoute() {
  return <LookupScreen />;
}
