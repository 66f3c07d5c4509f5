export { AiKeyScreen } from './views/AiKeyScreen';
export { GenerateScreen } from './views/GenerateScreen';
export { LookupScreen } from './views/LookupScreen';
export { TeacherScreen } from './views/TeacherScreen';
