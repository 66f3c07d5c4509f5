import { Directory, Paths } from 'expo-file-system';
import { bestEffort } from '../../async';
import type { Services } from '../services';
import { phoneMicrophone, phoneSpeaker } from './audio';
import { databaseFolderAt } from './databases';
import {
  assetFileUri,
  dictionaryAssetsFrom,
  trimAssetCopies,
  type GeneratedAssets,
} from './dictionaryAssets';
import { phoneFiles } from './files';
import { phoneDocuments, phonePhotos } from './pickers';
import { phoneSecretStore, phoneSettingsStore, phoneSystem } from './system';

/** The services that the phone itself provides. Call it once, at start-up. */
export function phoneServices(generated: GeneratedAssets): Omit<Services, 'ai'> {
  void bestEffort(trimAssetCopies);
  return {
    clock: { now: () => new Date() },
    databases: databaseFolderAt(new Directory(Paths.document, 'databases')),
    databaseCache: databaseFolderAt(new Directory(Paths.cache, 'databases')),
    files: phoneFiles(),
    settingsStore: phoneSettingsStore,
    secretStore: phoneSecretStore,
    dictionaryAssets: dictionaryAssetsFrom(generated, assetFileUri),
    speaker: phoneSpeaker(),
    microphone: phoneMicrophone,
    documents: phoneDocuments,
    photos: phonePhotos,
    system: phoneSystem,
  };
}
