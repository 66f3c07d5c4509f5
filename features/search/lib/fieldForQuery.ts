import { isRomanization } from '@/lib/romanization';
import { hasHanzi } from '@/lib/text';

export type TypedFields = { hanzi?: string; romanTailo?: string; gloss?: string };

/** Puts a query into the field of a new card that it looks like. */
export function fieldForQuery(typed: string): TypedFields {
  const text = typed.trim();
  if (hasHanzi(text)) return { hanzi: text };
  return isRomanization(text) ? { romanTailo: text } : { gloss: text };
}
