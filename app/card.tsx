import { EditorScreen } from '@/features/deck';

export default function EditorRoute() {
  return <EditorScreen />;
}
