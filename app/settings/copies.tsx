import { KeptCopiesScreen } from '@/features/backup';

export default function KeptCopiesRoute() {
  return <KeptCopiesScreen />;
}
