export { coreWords, type CoreWord, type Topic } from './coreWords';
export { createDictionary, type Dictionary } from './dictionary';
export type { Clip, DictEntry, DictRecord } from './entry';
export { coreGloss, entryGloss, shownGloss, type Gloss, type StoredGloss } from './gloss';
