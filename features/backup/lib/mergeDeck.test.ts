import {
  backupWith,
  CARD,
  EDITED,
  importInto,
  phoneWith,
  RECORDED,
  REVIEWED,
  wholeDeck,
} from '@/test/backups';
import { newPhone, WATER } from '@/test/phone';

function loseRecordings({ services: { files } }) {
  for (const name of files.recordings.list()) files.recordings.remove(name);
}

const tagsOfCards = async (phone) => (await phone.cards()).map((card) => card.tags);

describe('Merge', () => {
  it.each([
    ['the deck was edited and the file reviewed', { cards: [EDITED] }, REVIEWED],
    ['the deck was reviewed and the file edited', REVIEWED, { cards: [EDITED] }],
  ])('keeps the newer content and the later schedule when %s', async (_when, ours, theirs) => {
    const phone = await phoneWith(backupWith(ours));

    await importInto(phone, backupWith(theirs));

    expect(await wholeDeck(phone)).toMatchObject({
      cards: [{ gloss: 'green tea' }],
      tags: [{ tag: 'leaf' }],
      schedules: [{ intervalDays: 3 }],
      logs: [{ id: 'log-1' }, { id: 'log-2' }],
    });
  });

  it('says what was added, updated and kept', async () => {
    const phone = await phoneWith(backupWith());
    await phone.add([WATER, WATER, WATER]);

    const { counts } = await importInto(
      phone,
      backupWith({ cards: [EDITED, { ...CARD, id: 'b' }, { ...CARD, id: 'c' }] }),
    );

    expect(counts).toEqual({ added: 2, updated: 1, kept: 3 });
  });

  it('changes nothing the second time, not even the recordings folder', async () => {
    const phone = await phoneWith(backupWith(RECORDED));
    const before = [await wholeDeck(phone), phone.services.files.recordings.list()];

    await importInto(phone, backupWith(RECORDED));

    expect([await wholeDeck(phone), phone.services.files.recordings.list()]).toEqual(before);
  });

  it("takes a studied schedule over a new one, whatever a deleted card's logs say", async () => {
    const phone = await phoneWith(backupWith({ logs: REVIEWED.logs, schedules: [] }));

    await importInto(phone, backupWith());

    expect(await phone.schedules()).toMatchObject([{ state: 'review' }]);
  });

  it('brings back a recording whose file was lost', async () => {
    const phone = await phoneWith(backupWith(RECORDED));
    loseRecordings(phone);

    await importInto(phone, backupWith(RECORDED));

    expect((await wholeDeck(phone)).cards).toMatchObject([{ sound: 'their voice' }]);
  });

  it('undoes no edit for the sake of a lost recording', async () => {
    const phone = await phoneWith(backupWith({ cards: [{ ...RECORDED.cards[0], ...EDITED }] }));
    loseRecordings(phone);

    await importInto(phone, backupWith(RECORDED));

    expect(await phone.cards()).toMatchObject([{ gloss: 'green tea' }]);
  });

  it("gives the file's tags the deck's letter case", async () => {
    const phone = await newPhone([{ ...WATER, tags: ['Drink'] }]);

    await importInto(phone, backupWith());

    expect(await tagsOfCards(phone)).toEqual([['Drink'], ['Drink']]);
  });

  it('follows a newer edit to the case of a tag that no other card has', async () => {
    const phone = await phoneWith(backupWith());

    await importInto(phone, backupWith({ cards: [{ ...EDITED, tags: ['Drink'] }] }));

    expect(await tagsOfCards(phone)).toEqual([['Drink']]);
  });

  it('brings no settings into a deck that has cards', async () => {
    expect((await importInto(await newPhone([WATER]), backupWith())).settings).toEqual({});
  });

  it('brings only study settings into an empty deck', async () => {
    expect((await importInto(await newPhone(), backupWith())).settings).toEqual({
      romanization: 'poj',
      newPerDay: 25,
    });
  });
});

it('gives a tag one letter case where the file has two', async () => {
  const phone = await phoneWith(
    backupWith({ cards: [CARD, { ...CARD, id: 'b', tags: ['DRINK'] }] }),
  );

  expect(await tagsOfCards(phone)).toEqual([['drink'], ['drink']]);
});
