import { ReviewFrontScreen } from '@/features/settings';

export default function ReviewFrontRoute() {
  return <ReviewFrontScreen />;
}
