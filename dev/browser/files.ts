import type { Files, Folder } from '@/lib/device';

const blobAt = async (uri: string) => (await fetch(uri)).blob();
const blobOf = (base64: string) =>
  new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await blobAt(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function memoryFolder(): Folder {
  const files = new Map<string, { blob: Blob; uri: string }>();

  function remove(name: string) {
    URL.revokeObjectURL(files.get(name)?.uri ?? '');
    files.delete(name);
  }

  function put(name: string, blob: Blob) {
    remove(name);
    files.set(name, { blob, uri: URL.createObjectURL(blob) });
  }

  return {
    uri: (name) => files.get(name)?.uri ?? '',
    has: (name) => files.has(name),
    sizeOf: (name) => files.get(name)?.blob.size ?? 0,
    list: () => [...files.keys()],
    writeBytes: (name, bytes) => put(name, new Blob([bytes.slice()])),
    writeBase64: (name, base64) => put(name, blobOf(base64)),
    appendText: (name, text) => put(name, new Blob([files.get(name)?.blob ?? '', text])),
    copyIn: async (uri, name) => put(name, await blobAt(uri)),
    remove,
  };
}

/** Recordings outlive a reload in localStorage, which has room for a few dozen. */
function recordingsFolder(): Folder {
  const PREFIX = 'recordings/';
  const folder = memoryFolder();
  for (const [key, base64] of Object.entries<string>(localStorage)) {
    if (key.startsWith(PREFIX)) folder.writeBase64(key.slice(PREFIX.length), base64);
  }

  function writeBase64(name: string, base64: string) {
    localStorage.setItem(PREFIX + name, base64);
    folder.writeBase64(name, base64);
  }

  return {
    ...folder,
    writeBase64,
    copyIn: async (uri, name) => writeBase64(name, await readBase64(uri)),
    remove(name) {
      localStorage.removeItem(PREFIX + name);
      folder.remove(name);
    },
  };
}

export function browserFiles(): Files {
  const scratch = memoryFolder();
  return {
    recordings: recordingsFolder(),
    scratch,
    readBase64,
    readText: async (uri) => (await fetch(uri)).text(),
    readBytes: async (uri, offset, length) =>
      new Uint8Array(await (await blobAt(uri)).slice(offset, offset + length).arrayBuffer()),
    discard: (uri) => URL.revokeObjectURL(uri),
    clearTemporary: () => scratch.list().forEach(scratch.remove),
    freeBytes: () => Infinity,
  };
}
