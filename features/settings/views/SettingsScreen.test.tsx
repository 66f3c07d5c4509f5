import { FAKE_AI_KEY } from '@/dev/fakeAi';
import { control, fill, openApp, restartApp, screen, tap } from '@/test/app';
import { backupWith } from '@/test/backups';
import { HOUSE, numberedCards, WATER } from '@/test/phone';

it('keeps a new daily limit over a restart', async () => {
  const phone = await openApp({ cards: numberedCards(20) });
  await tap('Settings', 'More new cards', 'More new cards');

  await restartApp(phone);

  expect(screen.getByLabelText('New: 12')).toBeOnTheScreen();
});

it('leaves the key out of an export', async () => {
  const phone = await openApp({ cards: [WATER], hasKey: true });

  await tap('Settings', /^Export/);

  expect(phone.shared).toEqual([expect.not.stringContaining(FAKE_AI_KEY)]);
});

it.each([
  ['Merge', ['水', '茶']],
  ['Replace all', ['茶']],
  ['Cancel', ['水', '茶']],
])('asks when ids clash, and obeys %s', async (choice, hanzi) => {
  const phone = await openApp({ cards: [WATER] });
  phone.willPick(backupWith());
  await tap('Settings', /^Import/, 'Done');

  await tap(/^Import/, choice);

  expect(await phone.hanzi()).toEqual(hanzi);
});

it("takes a backup's study settings into an empty deck, but not its language or consent", async () => {
  const phone = await openApp();
  phone.willPick(backupWith());

  await tap('Import');

  expect(JSON.parse(await phone.services.settingsStore.get('settings'))).toMatchObject({
    newPerDay: 25,
    nativeLang: 'en',
    readingAid: 'none',
    aiConsent: { teacher: false },
  });
});

it('restores a kept copy after saying what that undoes', async () => {
  const phone = await openApp({ cards: [WATER] });
  await phone.add([HOUSE]);
  await tap('Settings', /Automatic copies/, /Daily copy/);
  expect(screen.getByLabelText('Cards removed: 1')).toBeOnTheScreen();

  await tap('Restore');

  expect(await phone.hanzi()).toEqual(['水']);
});

it('holds back Delete until DELETE is typed', async () => {
  await openApp();
  await tap('Settings', /Delete all data/);

  await fill({ 'Type DELETE to confirm': 'DELET' });

  expect(control('Delete everything')).toBeDisabled();
});

it('deletes the settings and the key too, and leads to a first launch', async () => {
  const { services } = await openApp({ cards: [WATER], hasKey: true });
  await tap('Settings', /Delete all data/);

  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete everything');

  expect([
    await services.settingsStore.get('settings'),
    await services.secretStore.get('ai-key'),
  ]).toEqual([null, null]);
  expect(screen.getByText('Welcome to Kì-tî')).toBeOnTheScreen();
});
