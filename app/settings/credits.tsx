import { CreditsScreen } from '@/features/settings';

export default function SettingsCreditsRoute() {
  return <CreditsScreen />;
}
