import { FAKE_AI_KEY } from '@/dev/fakeAi';
import { control, fill, maybeControl, openApp, screen, tap, wait } from '@/test/app';

const CONSENT = { aiConsent: { dictionary: true, teacher: false, generate: false } };

async function typeLookup(settings = {}) {
  const phone = await openApp({ hasKey: true, settings });
  await tap(/AI Dictionary/);
  await fill({ 'Word or phrase': 'my house' });
  return phone;
}

it('saves a pasted key without sending anything', async () => {
  const { services } = await openApp();
  await tap('Settings', /^AI/);

  await fill({ 'API key': ` ${FAKE_AI_KEY}\u200b\n` });
  await tap('Save');

  expect(await services.secretStore.get('ai-key')).toBe(FAKE_AI_KEY);
  expect(services.ai).not.toHaveBeenCalled();
});

it('hides the tools once the key is cleared', async () => {
  await openApp({ hasKey: true });

  await tap('Settings', /^AI/, 'Clear the key', 'Back', 'Back');

  expect(maybeControl(/AI Dictionary/)).toBeNull();
});

it('shows the very text and the language in the notice', async () => {
  await typeLookup();

  await tap('Look up');

  expect(screen.root).toHaveTextContent(/Your textmy houseYour language settingsEnglish/);
});

it('sends nothing on Decline, and asks again next time', async () => {
  const { services } = await typeLookup();

  await tap('Look up', 'Decline', 'Look up');

  expect(services.ai).not.toHaveBeenCalled();
  expect(control('Accept')).toBeOnTheScreen();
});

it('does not ask again after Accept', async () => {
  const { services } = await typeLookup();

  await tap('Look up', 'Accept', 'Look up');

  expect(services.ai).toHaveBeenCalledTimes(2);
});

it("does not take one tool's consent for another's", async () => {
  await typeLookup({ aiConsent: { dictionary: false, teacher: true, generate: true } });

  await tap('Look up');

  expect(control('Accept')).toBeOnTheScreen();
});

it('gives a real word its recording', async () => {
  const phone = await typeLookup(CONSENT);

  await tap('Look up', 'Play');

  expect(phone.played).toEqual(['sound of 厝']);
});

it('marks a word that the ministry does not have', async () => {
  await typeLookup(CONSENT);

  await tap('Look up');

  expect(screen.root).toHaveTextContent(/雲車hûn-tshiacable carNot in the dictionary/);
});

it('makes a card of an entry, with its example as the notes', async () => {
  const phone = await typeLookup(CONSENT);

  await tap('Look up', 'Make card', 'Save');

  expect(await phone.cards()).toMatchObject([
    {
      hanzi: '厝',
      dictEntryId: 'd5790',
      source: 'ai',
      notes: '這間厝真大間。\nTsit king tshù tsin tuā-king.\nThis house is big.',
    },
  ]);
});

it.each([
  ['offline', 'Needs connection'],
  ['keyRejected', 'Key rejected — check it in Settings'],
  ['rateLimited', 'Try again in a minute'],
  ['timeout', 'No answer came in 20 seconds. Try again?'],
  ['unreadable', "Couldn't read the answer"],
])('explains a request that ends in %s', async (failure, message) => {
  const { fakeAi } = await typeLookup(CONSENT);
  fakeAi.failWith(failure);

  await tap('Look up');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('tries again only on Retry', async () => {
  const { fakeAi, services } = await typeLookup(CONSENT);
  fakeAi.failWith('timeout');
  await tap('Look up');
  await wait(60_000);

  await tap('Retry');

  expect(services.ai).toHaveBeenCalledTimes(2);
});

it('cancels the request when the screen is left', async () => {
  const { services } = await typeLookup(CONSENT);
  services.ai.mockReturnValue(new Promise(() => {}));

  await tap('Look up', 'Back');

  const [, , signal] = services.ai.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
