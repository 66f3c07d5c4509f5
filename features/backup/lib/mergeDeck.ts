import { cardTable, rewriteCards } from '@/features/cards/lib';
import type { Sql } from '@/lib/database';
import type { Folder } from '@/lib/device';
import type { ImportCounts } from './incomingDeck';

// A schedule's progress is its last review, then its count of reviews for a file with no logs.
// A card that was deleted and came back as new has made none, whatever its old logs say.
const progressIn = (deck: 'main' | 'incoming') => `
  CREATE TEMP TABLE ${deck}_progress (cardId TEXT PRIMARY KEY, reviewedAt TEXT, reps INTEGER);
  INSERT INTO ${deck}_progress SELECT cardId, '', reps FROM ${deck}.schedules;
  UPDATE ${deck}_progress AS progress SET reviewedAt = last.reviewedAt
    FROM (SELECT cardId, max(reviewedAt) AS reviewedAt FROM ${deck}.review_logs NOT INDEXED
          WHERE NOT drill GROUP BY cardId) AS last
    WHERE last.cardId = progress.cardId AND progress.reps > 0;`;

const CHOOSE = `
  CREATE TEMP TABLE newer_cards AS
    SELECT id FROM incoming.cards AS theirs LEFT JOIN main.cards AS ours USING (id)
    WHERE ours.updatedAt IS NULL OR theirs.updatedAt > ours.updatedAt;
  ${progressIn('main')}
  ${progressIn('incoming')}
  CREATE TEMP TABLE later_schedules AS
    SELECT cardId FROM incoming_progress AS theirs LEFT JOIN main_progress AS ours USING (cardId)
    WHERE ours.reps IS NULL OR (theirs.reviewedAt, theirs.reps) > (ours.reviewedAt, ours.reps);`;

const TAKE = `
  INSERT OR REPLACE INTO main.cards
    SELECT * FROM incoming.cards WHERE id IN newer_cards ORDER BY rowid;
  DELETE FROM main.card_tags WHERE cardId IN newer_cards;
  INSERT INTO main.card_tags SELECT * FROM incoming.card_tags WHERE cardId IN newer_cards;
  DELETE FROM main.card_terms WHERE cardId IN newer_cards;
  INSERT INTO main.card_terms SELECT * FROM incoming.card_terms WHERE cardId IN newer_cards;
  INSERT OR REPLACE INTO main.schedules
    SELECT * FROM incoming.schedules WHERE cardId IN later_schedules ORDER BY rowid;
  INSERT OR IGNORE INTO main.review_logs SELECT * FROM incoming.review_logs;`;

const TIDY_UP = `
  DROP TABLE newer_cards;
  DROP TABLE later_schedules;
  DROP TABLE main_progress;
  DROP TABLE incoming_progress;`;

/** Where a card has lost its recording's file, the same edit of it counts as newer if it has one. */
async function chooseLostRecordings(sql: Sql, recordings: Folder) {
  await sql.run(
    `INSERT INTO newer_cards
     SELECT id FROM incoming.cards AS theirs JOIN main.cards AS ours USING (id, updatedAt)
     WHERE theirs.userAudioPath IS NOT NULL AND ours.userAudioPath IS NOT NULL
       AND ours.userAudioPath NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordings.list())],
  );
}

/** Writing a card again gives its tags the letter case that the rest of the deck has. */
async function respellTags(sql: Sql) {
  const ids = await sql.column<string>(
    `SELECT DISTINCT cardId FROM main.card_tags AS merged JOIN (
       SELECT tagKey, tag FROM main.card_tags WHERE cardId NOT IN newer_cards GROUP BY tagKey
     ) AS ours USING (tagKey)
     WHERE merged.tag != ours.tag`,
  );
  await rewriteCards(sql, await cardTable.getAll(sql, ids));
}

/** Content follows the newer edit, a schedule follows the later review, and logs join by id. */
export async function mergeDeck(sql: Sql, recordings: Folder): Promise<ImportCounts> {
  const before = await sql.number('SELECT count(*) FROM main.cards');
  await sql.exec(CHOOSE);
  await chooseLostRecordings(sql, recordings);
  const updated = await sql.number(
    'SELECT count(*) FROM main.cards WHERE id IN newer_cards OR id IN later_schedules',
  );
  await sql.exec(TAKE);
  await respellTags(sql);
  await sql.exec(TIDY_UP);
  const after = await sql.number('SELECT count(*) FROM main.cards');
  return { added: after - before, updated, kept: before - updated };
}
