/** Tags that differ only in letter case are one tag. */
export const tagKey = (tag: string) => tag.normalize('NFC').toUpperCase().toLowerCase();

/** Trims tags, and drops empty and repeated ones. */
export function uniqueTags(tags: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of tags.map((untrimmed) => untrimmed.trim())) {
    if (tag && !byKey.has(tagKey(tag))) byKey.set(tagKey(tag), tag);
  }
  return [...byKey.values()];
}
