import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT } from '../paths';

const START_SECONDS = 120;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  probe.close();
  return port;
}

/** Serves the dev entry for the length of `work`. */
export async function withDevServer(work: (url: string) => Promise<void>) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--localhost',
    '--port',
    `${port}`,
  ];
  const server = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  try {
    for (let waited = 0; !(await fetch(`${url}/status`).catch(() => null))?.ok; waited++) {
      if (waited > START_SECONDS || server.exitCode !== null)
        throw new Error('The dev server did not start.');
      await sleep(1000);
    }
    await work(url);
  } finally {
    server.kill();
  }
}
