import { TeacherScreen } from '@/features/ai';

export default function TeacherRoute() {
  return <TeacherScreen />;
}
