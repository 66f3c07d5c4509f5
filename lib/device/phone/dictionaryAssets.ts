import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSansTC_500Medium } from '@expo-google-fonts/noto-sans-tc/500Medium';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { FONTS } from '../../fonts';
import type { DictionaryAssets } from '../services';

/** What the dictionary build's index file exports. Each number is a Metro asset. */
export type GeneratedAssets = {
  version: string;
  json: number;
  packs: number[];
  rareHanzi: string;
  rareHanziFont: number;
};

const PACKS_KEPT_IN_CACHE = 40;

/** iOS reads an asset in place. Android first copies it to the cache. */
export async function assetFileUri(module: number): Promise<string> {
  const asset = Asset.fromModule(module);
  // An asset remembers that it was copied even after the system has cleared the copy.
  if (asset.localUri && !new File(asset.localUri).exists) asset.downloaded = false;
  await asset.downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Removes Android's older copies of assets. Call it only at start-up, when none is being read. */
export function trimAssetCopies() {
  const copies = Paths.cache
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => /^ExponentAsset-.*\.(pack|txt)$/.test(file.name))
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0));
  for (const file of copies.slice(PACKS_KEPT_IN_CACHE)) file.delete();
}

export function dictionaryAssetsFrom(
  generated: GeneratedAssets,
  uriOf: (module: number) => Promise<string>,
): DictionaryAssets {
  return {
    version: generated.version,
    rareHanzi: generated.rareHanzi,
    jsonUri: () => uriOf(generated.json),
    async packUri(pack) {
      const module = generated.packs[pack];
      if (module === undefined) throw new Error(`There is no recording pack ${pack}.`);
      return uriOf(module);
    },
    loadFonts: () =>
      loadAsync({
        [FONTS.hanzi]: NotoSansTC_500Medium,
        [FONTS.rareHanzi]: generated.rareHanziFont,
        [FONTS.romanization]: NotoSans_500Medium,
      }),
  };
}
