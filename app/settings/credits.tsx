import { CreditsScreen } from '@/features/settings';

export default function CreditsRoute() {
  return <CreditsScreen />;
}
