import { AiKeyScreen } from '@/features/ai';

export default function AiKeyRoute() {
  return <AiKeyScreen />;
}
