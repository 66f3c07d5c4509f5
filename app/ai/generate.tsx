import { GenerateScreen } from '@/features/ai';

export default function GenerateRoute() {
  return <GenerateScreen />;
}
