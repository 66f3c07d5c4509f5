import { WelcomeRomanizationScreen } from '@/features/onboarding';

export default function WelcomeRomanizationRoute() {
  return <WelcomeRomanizationScreen />;
}
