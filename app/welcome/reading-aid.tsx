import { WelcomeReadingAidScreen } from '@/features/onboarding';

export default function WelcomeReadingAidRoute() {
  return <WelcomeReadingAidScreen />;
}
