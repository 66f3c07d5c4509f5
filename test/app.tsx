import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { FAKE_AI_KEY } from '@/dev/fakeAi';
import { AppProviders } from '@/features/shell';
import { at, MORNING, newPhone } from './phone';

export { screen };

/** Lets time pass, and all that the app does in it. */
export async function wait(ms = 300) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // A render starts a query, whose answer starts another render.
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(1));
}

async function startApp(phone, wrap = (app) => app) {
  phone.services.clock.now = () => new Date();
  renderRouter('./app', {
    wrapper: ({ children }) =>
      wrap(<AppProviders services={phone.services}>{children}</AppProviders>),
  });
  await wait();
}

export async function restartApp(phone) {
  screen.unmount();
  await startApp(phone);
}

/** Starts the app of a learner who has been through onboarding. */
export async function openApp({ cards = [], settings = {}, hasKey = false, prepare, wrap } = {}) {
  const phone = await newPhone(cards);
  await phone.services.settingsStore.set(
    'settings',
    JSON.stringify({ onboarded: true, ...settings }),
  );
  if (hasKey) await phone.services.secretStore.set('ai-key', FAKE_AI_KEY);
  await prepare?.(phone);
  await startApp(phone, wrap);
  return phone;
}

export async function firstLaunch(locale: string) {
  const phone = await newPhone();
  phone.services.system.locales = () => [locale];
  await startApp(phone);
  return phone;
}

type Name = string | RegExp;
const CONTROL = /button|tab|radio|checkbox|link/;

export const control = (name: Name) => screen.getAllByRole(CONTROL, { name })[0];
export const maybeControl = (name: Name) => screen.queryByRole(CONTROL, { name });

/** Presses the first control of each name in turn. */
export async function tap(...names: Name[]) {
  for (const name of names) {
    fireEvent.press(control(name));
    await wait();
  }
}

export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await wait();
  }
}

/** Turns over a card for each grade, and gives it that grade. */
export async function answer(...grades: string[]) {
  for (const grade of grades) await tap('Show answer', new RegExp(`^${grade}`));
}

export async function deleteFromDeck(hanzi: string) {
  fireEvent(control(new RegExp(hanzi)), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await tap('Delete');
}

const appStateListeners = new Set<(state: string) => void>();

export async function setAppState(state: 'active' | 'background') {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers({ now: at(MORNING) });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
