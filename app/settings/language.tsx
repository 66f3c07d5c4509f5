import { LanguageScreen } from '@/features/settings';

export default function LanguageRoute() {
  return <LanguageScreen />;
}
