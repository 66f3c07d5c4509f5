import type { Clip, DictEntry } from '@/features/dictionary/lib';
import type { Services } from '@/lib/device';

/** A file of the learner's, or one of the ministry's recordings. */
export type Sound = { uri: string } | { audioFile: string; clip: Clip };

export const newRecordingName = ({ system }: Services) => `${system.newId()}.m4a`;

export function soundOfEntry(entry: DictEntry | null | undefined): Sound | null {
  return entry?.clip ? { audioFile: entry.audioFile, clip: entry.clip } : null;
}

export function soundOfRecording({ files }: Services, name: string | null): Sound | null {
  return name !== null && files.recordings.has(name) ? { uri: files.recordings.uri(name) } : null;
}

export async function playSound({ speaker, files, dictionaryAssets }: Services, sound: Sound) {
  if ('uri' in sound) return speaker.play(sound.uri);

  // A player needs a file, so the clip is copied out of its pack.
  const { pack, offset, length } = sound.clip;
  const bytes = await files.readBytes(await dictionaryAssets.packUri(pack), offset, length);
  speaker.stop();
  files.scratch.writeBytes(sound.audioFile, bytes);
  await speaker.play(files.scratch.uri(sound.audioFile));
}
