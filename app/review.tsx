import { ReviewScreen } from '@/features/study';

export default function ReviewRoute() {
  return <ReviewScreen />;
}
