import path from 'node:path';
import { parseArgs } from 'node:util';
import { GENERATED, ROOT } from '../paths';
import { runScript } from '../runScript';
import { ensureDictionary } from './ensure';
import { MINISTRY_URL } from './sources';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      'if-stale': { type: 'boolean', default: false },
      'allow-core-only': { type: 'boolean', default: false },
    },
  });
  const report = await ensureDictionary({
    sourcesFolder: process.env.DICTIONARY_SOURCES,
    url: process.env.DICTIONARY_URL || MINISTRY_URL,
    cache: path.join(ROOT, '.cache', 'dictionary'),
    output: GENERATED,
    onlyIfStale: values['if-stale'],
    allowCoreOnly: values['allow-core-only'],
  });
  console.log(report);
});
