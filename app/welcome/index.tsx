import { WelcomeLanguageScreen } from '@/features/onboarding';

export default function WelcomeLanguageRoute() {
  return <WelcomeLanguageScreen />;
}
