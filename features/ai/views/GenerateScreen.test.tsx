import fs from 'node:fs';
import { control, fill, openApp, screen, tap, wait } from '@/test/app';
import { newFile } from '@/test/folders';
import { HOUSE } from '@/test/phone';

async function openGenerate() {
  const phone = await openApp({ hasKey: true, cards: [HOUSE] });
  await tap(/Generate cards/);
  return phone;
}

async function draftsForTopic() {
  const phone = await openGenerate();
  await fill({ 'What do you want words for?': 'home' });
  await tap('Suggest cards', 'Accept');
  return phone;
}

async function draftsForPhoto() {
  const { services } = await openGenerate();
  const [original, shrunk] = [newFile('large, with a location'), newFile('small')];
  Object.assign(services.photos, {
    pickFromLibrary: async () => original,
    shrink: async () => shrunk,
  });
  await tap('Photo', 'Choose a photo', 'Suggest cards', 'Accept');
  return { services, files: [original, shrunk] };
}

it('leaves a draft that is in the deck unticked', async () => {
  await draftsForTopic();

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/厝/);
});

it('adds the ticked drafts', async () => {
  const phone = await draftsForTopic();

  await tap(/雲車/, 'Add selected (18)');

  expect((await phone.cards()).filter((card) => card.source === 'ai')).toHaveLength(18);
});

it('keeps the drafts when the learner thinks better of leaving', async () => {
  await draftsForTopic();

  await tap('Back', 'Keep editing');

  expect(control('Add selected (19)')).toBeOnTheScreen();
});

it('leaves once the drafts are discarded', async () => {
  await draftsForTopic();

  await tap('Back', 'Discard');

  expect(screen).toHavePathname('/');
});

it('sends only the shrunk photo', async () => {
  const { services } = await draftsForPhoto();

  expect(services.ai.mock.lastCall[0].media).toEqual({
    mimeType: 'image/jpeg',
    base64: btoa('small'),
  });
});

it('deletes the photo afterwards', async () => {
  const { files } = await draftsForPhoto();

  expect(files.filter((file) => fs.existsSync(file))).toEqual([]);
});

it('stops a voice note at 60 seconds and gives its length in the notice', async () => {
  await openGenerate();
  await tap('Voice note', 'Record');
  await wait(61_000);

  await tap('Suggest cards');

  expect(screen.getByText('60 seconds')).toBeOnTheScreen();
});

it('leads to the settings when the camera is denied', async () => {
  await openGenerate();

  await tap('Photo', 'Take a photo');

  expect(screen.getByText('Camera access needed')).toBeOnTheScreen();
  expect(control('Open phone settings')).toBeOnTheScreen();
});
