import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { FAKE_AI_KEY } from '@/dev/fakeAi';
import { ROOT } from '../paths';
import { runScript } from '../runScript';

const MAX_BYTECODE_BYTES = 10_000_000;

function checkBundle(platform: string) {
  const folder = path.join(ROOT, 'dist/_expo/static/js', platform);
  const name = fs.readdirSync(folder).find((file) => file.endsWith('.hbc'));
  assert(name, `There is no ${platform} bundle. Run npm run build first.`);

  const bytecode = fs.readFileSync(path.join(folder, name));
  const sources: string[] = JSON.parse(
    fs.readFileSync(path.join(folder, `${name}.map`), 'utf8'),
  ).sources;
  const ours = sources
    .map((source) => source.replace(ROOT, ''))
    .filter((source) => !source.includes('node_modules'));

  assert(ours.includes('/AppRoot.tsx'), "The source map doesn't list the app's own files.");
  assert.deepEqual(
    ours.filter((source) => /^\/(dev|test|scripts)\/|\.test\./.test(source)),
    [],
  );
  assert(!bytecode.includes(FAKE_AI_KEY), `The fake key is in the ${platform} bundle.`);
  assert(
    bytecode.length < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is ${bytecode.length} bytes.`,
  );
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of bytecode, with nothing from dev/, test/ or scripts/.`,
  );
}

runScript(async () => ['ios', 'android'].forEach(checkBundle));
