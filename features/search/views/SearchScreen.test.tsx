import { control, fill, openApp, screen, tap, wait } from '@/test/app';
import { HOUSE } from '@/test/phone';

async function searchFor(typed: string, options = {}) {
  const phone = await openApp(options);
  await tap('Search');
  await fill({ 'Word or meaning': typed });
  return phone;
}

it('lists cards and entries in two groups, and marks the entry that is a card', async () => {
  await searchFor('chhu', { cards: [HOUSE] });

  expect(screen.root).toHaveTextContent(
    /Your cards厝tshùhouse.*Dictionary厝tshù.*house; homeIn your deck/,
  );
});

it('makes a card of an entry', async () => {
  const phone = await searchFor('chhu');

  await tap('Add as card', 'Save');

  expect(await phone.cards()).toMatchObject([
    { hanzi: '厝', dictEntryId: 'd5790', source: 'dictionary' },
  ]);
});

it('opens a result to its full definition', async () => {
  await searchFor('chhu');

  await tap(/厝/);

  expect(screen.getByText('房屋。人住的地方。')).toBeOnTheScreen();
});

it('labels literary and everyday readings', async () => {
  await searchFor('水');

  expect(screen.root).toHaveTextContent(/tsuí.*everyday.*suí.*literary/);
});

it('disables Play for an entry with no recording', async () => {
  await searchFor('liksu');

  expect(control('Play')).toBeDisabled();
});

it('starts a card from a query with no match', async () => {
  await searchFor('你好嗎');
  expect(screen.getByText('No match')).toBeOnTheScreen();

  await tap('Make a card');

  expect(screen.getByLabelText('Hanzi')).toHaveDisplayValue('你好嗎');
});

it('says Preparing, not No match, until the dictionary is indexed', async () => {
  let finishReading;
  const prepare = ({ services: { files } }) => {
    const { readText } = files;
    files.readText = (uri) =>
      new Promise((resolve) => (finishReading = () => resolve(readText(uri))));
  };
  await searchFor('chhu', { prepare });
  expect(screen.getByText(/Preparing|No match/)).toHaveTextContent('Preparing the dictionary…');

  finishReading();
  await wait();

  expect(screen.getByText('厝')).toBeOnTheScreen();
});

it('never lets a slow answer replace a newer one', async () => {
  const prepare = ({ services: { databaseCache } }) => {
    const { connect } = databaseCache;
    databaseCache.connect = async (name) => {
      const driver = await connect(name);
      const delayFor = (params) =>
        new Promise((resolve) => (params.includes('chhu') ? setTimeout(resolve, 200) : resolve()));
      return {
        ...driver,
        all: (query, params) => delayFor(params).then(() => driver.all(query, params)),
      };
    };
  };
  await searchFor('chhu', { prepare });

  await fill({ 'Word or meaning': '歷史' });
  await wait(5000);

  expect(screen.getByText('history')).toBeOnTheScreen();
  expect(screen.queryByText('厝')).toBeNull();
});
