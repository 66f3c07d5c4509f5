export { isRomanization, toPoj, toTailo } from './convert';
export { fullKeys, hasTone, searchKeys, tailoKey, toneKey, typedKey } from './keys';
