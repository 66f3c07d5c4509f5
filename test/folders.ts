import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'kiti-test-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

/** An empty folder that goes when the test file ends. */
export const newFolder = () => fs.mkdtempSync(path.join(root, 'folder-'));

export function newFile(content: string | Uint8Array): string {
  const file = path.join(newFolder(), 'file');
  fs.writeFileSync(file, content);
  return file;
}
