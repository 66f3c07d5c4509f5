import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import type { Files, Folder } from '../services';

// Ours, then those of expo-audio (Android, iOS), the camera, the photo picker and the shrinker.
const TEMPORARY_FOLDERS = [
  'scratch',
  'Audio',
  'ExpoAudio',
  'Camera',
  'ImagePicker',
  'ImageManipulator',
];

export const namesIn = (directory: Directory) =>
  directory.exists ? directory.list().map((entry) => entry.name) : [];

export function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** The system may clear a cache folder at any time, so each write makes sure of its folder. */
export function ensured(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function folderAt(directory: Directory): Folder {
  const fileNamed = (name: string) => new File(directory, name);
  const writable = (name: string) => new File(ensured(directory), name);

  return {
    uri: (name) => fileNamed(name).uri,
    has: (name) => fileNamed(name).exists,
    sizeOf: (name) => fileNamed(name).size,
    list: () => namesIn(directory),
    writeBytes: (name, bytes) => writable(name).write(bytes),
    writeBase64: (name, base64) => writable(name).write(base64, { encoding: 'base64' }),
    appendText(name, text) {
      const file = writable(name);
      if (!file.exists) file.create();
      // On iOS, write(text, { append: true }) uses a call that can't report a full disk.
      withHandle(file, FileMode.Append, (handle) =>
        handle.writeBytes(new TextEncoder().encode(text)),
      );
    },
    async copyIn(uri, name) {
      const target = writable(name);
      await new File(uri).copy(target, { overwrite: true });
      // Where another Android app streams its file, copy() reads nothing. The older call streams too.
      if (target.size === 0) await copyAsync({ from: uri, to: target.uri });
    },
    remove: (name) => removeIfThere(fileNamed(name)),
  };
}

export function phoneFiles(): Files {
  return {
    recordings: folderAt(new Directory(Paths.document, 'recordings')),
    scratch: folderAt(new Directory(Paths.cache, 'scratch')),
    readBytes: async (uri, offset, length) =>
      withHandle(new File(uri), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    readBase64: (uri) => new File(uri).base64(),
    readText: (uri) => new File(uri).text(),
    discard: (uri) => removeIfThere(new File(uri)),
    clearTemporary() {
      for (const name of TEMPORARY_FOLDERS) removeIfThere(new Directory(Paths.cache, name));
    },
    freeBytes: () => Paths.availableDiskSpace,
  };
}
