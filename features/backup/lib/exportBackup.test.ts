import fc from 'fast-check';
import { cardFieldsSchema, GRADES, takeOutCard } from '@/features/cards/lib';
import {
  backupWith,
  CARD,
  exportFrom,
  importInto,
  LOG,
  phoneWith,
  wholeDeck,
} from '@/test/backups';
import { newPhone, WATER } from '@/test/phone';
import { startReview } from '@/test/sittings';

it('carries a note that was pasted with a byte-order mark just as it was saved', async () => {
  const saved = cardFieldsSchema.parse({ ...CARD, notes: 'first line\n\uFEFFsecond line' });

  const phone = await phoneWith(await exportFrom(await newPhone([saved])));

  expect(await phone.cards()).toMatchObject([saved]);
});

it("exports a deleted card's logs", async () => {
  const phone = await phoneWith(backupWith());
  await takeOutCard(phone.db, 'card-1');

  expect(JSON.parse(await exportFrom(phone))).toMatchObject({ cards: [], logs: [LOG] });
});

it('refuses to export past the free space', async () => {
  const phone = await newPhone([WATER]);
  phone.services.files.freeBytes = () => 10;

  await expect(exportFrom(phone)).rejects.toMatchObject({ problem: { kind: 'noSpace' } });
});

it('carries any deck to another phone whole', async () => {
  const text = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 10 })
    .filter((value) => value.trim() !== '');
  const content = fc.record({
    hanzi: text,
    romanTailo: text,
    gloss: text,
    notes: text,
    tags: fc.array(text, { maxLength: 3 }),
  });
  const card = fc
    .tuple(content, fc.option(text))
    .map(([typed, recording]) => ({ ...cardFieldsSchema.parse(typed), recording }));

  await fc.assert(
    fc.asyncProperty(
      fc.array(card),
      fc.array(fc.constantFrom(...GRADES)),
      async (cards, grades) => {
        const [oldPhone, nextPhone] = [await newPhone(cards), await newPhone()];
        await (await startReview(oldPhone)).answer(...grades);

        await importInto(nextPhone, await exportFrom(oldPhone));

        expect(await wholeDeck(nextPhone)).toEqual(await wholeDeck(oldPhone));
      },
    ),
    { seed: 11, numRuns: 25 },
  );
});
