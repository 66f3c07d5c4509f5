import { newPhone } from '@/test/phone';
import { loadPreferences } from '.';
import { defaultPreferences, languageChange } from './preferences';

async function load({ settings, key }: { settings?: string; key?: string }) {
  const { services } = await newPhone();
  if (settings) await services.settingsStore.set('settings', settings);
  if (key) await services.secretStore.set('ai-key', key);
  return { services, store: await loadPreferences(services) };
}

it('lets only the unreadable fields fall back', async () => {
  const { store } = await load({
    settings: '{"nativeLang":"vi","newPerDay":"many","romanization":"poj"}',
  });

  expect(store.getState().preferences).toMatchObject({
    nativeLang: 'vi',
    newPerDay: 10,
    romanization: 'poj',
  });
});

it('starts on the defaults when the settings are not JSON', async () => {
  const { store } = await load({ settings: '{"nativeLa' });

  expect(store.getState().preferences).toEqual(defaultPreferences(['en']));
});

it("takes back a change that can't be saved", async () => {
  const { services, store } = await load({});
  services.settingsStore.set = () => Promise.reject(new Error('Full.'));

  await expect(store.getState().update({ newPerDay: 20 })).rejects.toThrow('Full.');

  expect(store.getState().preferences.newPerDay).toBe(10);
});

it('clears a key left by an earlier install', async () => {
  const { services } = await load({ key: 'old' });

  expect(await services.secretStore.get('ai-key')).toBeNull();
});

it('withdraws consent when the key is cleared', async () => {
  const { store } = await load({
    settings: '{"aiConsent":{"dictionary":true,"teacher":true,"generate":true}}',
    key: 'mine',
  });

  await store.getState().clearAiKey();

  expect(store.getState().preferences.aiConsent).toEqual({
    dictionary: false,
    teacher: false,
    generate: false,
  });
});

it('moves to zhuyin with Traditional Chinese', () => {
  expect(languageChange(defaultPreferences(['en']), 'zh-Hant').readingAid).toBe('zhuyin');
});

it('keeps an aid that the learner picked', () => {
  const picked = { ...defaultPreferences(['en']), readingAid: 'pinyin', readingAidPicked: true };

  expect(languageChange(picked, 'zh-Hant').readingAid).toBe('pinyin');
});
