import type { DictEntry } from '@/features/dictionary/lib';
import type { Draft, DraftErrors } from '../lib/draft';

/** What each part of the card form is given. */
export type SectionProps = {
  draft: Draft;
  /** The entry that the draft's word is, if any. */
  entry: DictEntry | null;
  onChange(change: Partial<Draft>): void;
  errorOf(field: keyof DraftErrors): string | undefined;
};
