export { isRomanization, toPoj, toTailo } from './convert';
export { hasTone, searchKeys, tailoKey, toneKey, typedKey } from './keys';
