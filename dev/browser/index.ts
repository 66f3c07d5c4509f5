import { Asset } from 'expo-asset';
import type { Documents, Services, TextStore } from '@/lib/device';
import { dictionaryAssetsFrom, type GeneratedAssets } from '@/lib/device/phone/dictionaryAssets';
import { phoneDocuments, phonePhotos } from '@/lib/device/phone/pickers';
import { phoneSettingsStore, phoneSystem } from '@/lib/device/phone/system';
import { browserMicrophone, browserSpeaker } from './audio';
import { browserDatabaseFolder } from './databases';
import { browserFiles } from './files';

const notSoSecretStore: TextStore = {
  get: async (key) => localStorage.getItem(`secret/${key}`),
  set: async (key, value) => localStorage.setItem(`secret/${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret/${key}`),
};

const browserDocuments: Documents = {
  pick: phoneDocuments.pick,
  async share(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'kiti.json' }).click();
  },
};

/** The phone's services where Expo has them for the browser, and stand-ins for the rest. */
export function browserServices(generated: GeneratedAssets): Omit<Services, 'ai' | 'clock'> {
  return {
    databases: browserDatabaseFolder('databases'),
    databaseCache: browserDatabaseFolder('database-cache'),
    files: browserFiles(),
    settingsStore: phoneSettingsStore,
    secretStore: notSoSecretStore,
    dictionaryAssets: dictionaryAssetsFrom(
      generated,
      async (module) => Asset.fromModule(module).uri,
    ),
    speaker: browserSpeaker(),
    microphone: browserMicrophone,
    documents: browserDocuments,
    photos: phonePhotos,
    system: phoneSystem,
  };
}
