import type { Draft, DraftErrors } from '../lib/draft';

/** What each part of the card form is given. */
export type SectionProps = {
  draft: Draft;
  onChange(change: Partial<Draft>): void;
  errorOf(field: keyof DraftErrors): string | undefined;
};
