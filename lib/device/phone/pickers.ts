import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents, Photos } from '../services';
import { removeIfThere } from './files';

const PHOTO_LONG_SIDE = 1280;

export const phoneDocuments: Documents = {
  async pick() {
    // Any type, because Android labels JSON as octet-stream. No copy, so that the size of a huge
    // file is known before any of it is read.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = result.assets?.[0];
    if (!picked) return null;

    return {
      uri: picked.uri,
      size: picked.size ?? 0,
      release() {
        // iOS always hands over a copy. Android hands over the learner's own file.
        if (Platform.OS === 'ios') removeIfThere(new File(picked.uri));
      },
    };
  },
  share: (uri) => shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' }),
};

export const phonePhotos: Photos = {
  requestCameraAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  async pickFromLibrary() {
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.assets?.[0]?.uri ?? null;
  },

  async shrink(uri) {
    const editor = ImageManipulator.manipulate(uri);
    const original = await editor.renderAsync();
    const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(original.width, original.height));
    const small = await editor.resize({ width: Math.round(original.width * scale) }).renderAsync();
    // Encoding the pixels afresh leaves the photo's location behind.
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
    for (const held of [original, small, editor]) held.release();
    return saved.uri;
  },
};
