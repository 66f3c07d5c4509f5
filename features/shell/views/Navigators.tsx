import { LocaleProvider, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useReducedMotion } from 'react-native-reanimated';
import { useHasAiKey, usePreferences } from '@/features/preferences';
import { useDirection } from '@/lib/i18n';
import { useScheme } from '@/theme';
import { TabBar, TABS } from '../components/TabBar';

const WELCOME_ROUTES = ['welcome/index', 'welcome/reading-aid', 'welcome/romanization'];
const AI_ROUTES = ['ai/dictionary', 'ai/teacher', 'ai/generate'];
const MAIN_ROUTES = [
  '(tabs)',
  'review',
  'retest',
  'card',
  'common-words',
  'converter',
  'settings/index',
  'settings/language',
  'settings/reading-aid',
  'settings/romanization',
  'settings/front',
  'settings/copies',
  'settings/erase',
  'settings/ai',
  'settings/credits',
];

const screens = (routes: string[]) => routes.map((name) => <Stack.Screen key={name} name={name} />);

export function RootNavigator() {
  const { onboarded } = usePreferences();
  const hasAiKey = useHasAiKey();
  const contentStyle = { backgroundColor: useScheme().canvasBottom };
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <LocaleProvider direction={useDirection()}>
      <Stack screenOptions={{ headerShown: false, contentStyle, animation }}>
        <Stack.Protected guard={!onboarded}>{screens(WELCOME_ROUTES)}</Stack.Protected>
        <Stack.Protected guard={onboarded}>{screens(MAIN_ROUTES)}</Stack.Protected>
        <Stack.Protected guard={onboarded && hasAiKey}>{screens(AI_ROUTES)}</Stack.Protected>
      </Stack>
    </LocaleProvider>
  );
}

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
