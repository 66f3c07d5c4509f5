import { CommonWordsScreen } from '@/features/deck';

export default function CommonWordsRoute() {
  return <CommonWordsScreen />;
}
