import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const GENERATED = path.join(ROOT, 'assets', 'generated');
export const DICTIONARY_JSON = 'dictionary.json.txt';
