import { LanguageScreen } from '@/features/settings';

export default function NativeLanguageRoute() {
  return <LanguageScreen />;
}
