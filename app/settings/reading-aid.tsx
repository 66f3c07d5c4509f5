import { ReadingAidScreen } from '@/features/settings';

export default function ReadingAidRoute() {
  return <ReadingAidScreen />;
}
