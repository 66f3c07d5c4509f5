import { DeckScreen } from '@/features/deck';

export default function DeckRoute() {
  return <DeckScreen />;
}
