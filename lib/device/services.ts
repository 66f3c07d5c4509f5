import type { DatabaseFolder } from '../database';

/** A flat folder of files that the app names itself. */
export type Folder = {
  uri(name: string): string;
  has(name: string): boolean;
  sizeOf(name: string): number;
  list(): string[];
  writeBytes(name: string, bytes: Uint8Array): void;
  writeBase64(name: string, base64: string): void;
  appendText(name: string, text: string): void;
  copyIn(uri: string, name: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): void;
};

export type Files = {
  recordings: Folder;
  /** Disposable files. Emptied at every start. */
  scratch: Folder;
  /** Gives fewer bytes than asked for at the end of the file, and none past it. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  readText(uri: string): Promise<string>;
  /** Removes a temporary file that the recorder, the camera or a picker made. */
  discard(uri: string): void;
  /** Empties `scratch` and removes all such temporary files. */
  clearTemporary(): void;
  freeBytes(): number;
};

/** What `npm run dictionary` built into the app. */
export type DictionaryAssets = {
  /** Changes whenever the dictionary does. */
  version: string;
  jsonUri(): Promise<string>;
  packUri(pack: number): Promise<string>;
  /** The Hanzi that the main font lacks. */
  rareHanzi: string;
  loadFonts(): Promise<void>;
};

export type TextStore = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Speaker = {
  /** Stops what is playing, and resolves once this sound has been started. */
  play(uri: string): Promise<void>;
  stop(): void;
};

export type Take = {
  stop(): Promise<void>;
  /** The temporary file, once the take is stopped or out of time. */
  finished: Promise<string>;
};

export type Microphone = {
  requestAccess(): Promise<boolean>;
  record(maxSeconds: number): Promise<Take>;
};

export type PickedFile = {
  uri: string;
  size: number;
  /** Removes the picker's own copy, if it made one. The original is never touched. */
  release(): void;
};

export type Documents = {
  /** Gives null if the learner cancels. */
  pick(): Promise<PickedFile | null>;
  share(uri: string): Promise<void>;
};

export type Photos = {
  requestCameraAccess(): Promise<boolean>;
  /** Gives null if the learner cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Makes a small temporary JPEG that has none of the photo's metadata. */
  shrink(uri: string): Promise<string>;
};

export type HapticWeight = 'heavy' | 'medium' | 'light' | 'soft';

export type System = {
  locales(): string[];
  newId(): string;
  copyText(text: string): Promise<void>;
  vibrate(weight: HapticWeight): void;
  openSettings(): void;
  openLink(url: string): void;
};

export type AiRequest = {
  feature: 'dictionary' | 'teacher' | 'generate';
  instruction: string;
  turns: { role: 'user' | 'model'; text: string }[];
  /** Goes with the last turn. */
  media?: { mimeType: string; base64: string };
  answerSchema: object;
};

/** Gives the model's answer as JSON text, or fails with an `AiError`. */
export type AiService = (request: AiRequest, key: string, signal: AbortSignal) => Promise<string>;

/** Everything that touches the outside. An entry builds these and hands them to `AppRoot`. */
export type Services = {
  clock: { now(): Date };
  /** The deck and its kept copies. */
  databases: DatabaseFolder;
  /** Databases that the system may clear. */
  databaseCache: DatabaseFolder;
  files: Files;
  settingsStore: TextStore;
  secretStore: TextStore;
  dictionaryAssets: DictionaryAssets;
  speaker: Speaker;
  microphone: Microphone;
  documents: Documents;
  photos: Photos;
  system: System;
  ai: AiService;
};
