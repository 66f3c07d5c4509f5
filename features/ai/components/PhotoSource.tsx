import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bestEffort } from '@/lib/async';
import { useServices } from '@/lib/device';
import { AccessNeeded, ActionButton, Column, toast } from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { corner } from '@/theme';
import { PhotoPreview } from './RequestContents';

export function PhotoSource({ uri, onPhoto }: { uri: string | null; onPhoto(uri: string): void }) {
  const { t } = useTranslation();
  const { photos, files } = useServices();
  const [camera, setCamera] = useState<'closed' | 'denied' | 'starting' | 'ready'>('closed');
  const view = useRef<CameraView>(null);

  const openCamera = useAction(async () => {
    setCamera((await photos.requestCameraAccess()) ? 'starting' : 'denied');
  }, t('common.failed'));

  const takeFrom = useAction(async (source: () => Promise<string | null | undefined>) => {
    const original = await source();
    if (!original) return;
    setCamera('closed');
    onPhoto(await photos.shrink(original).finally(() => bestEffort(() => files.discard(original))));
  }, t('common.failed'));

  if (camera === 'starting' || camera === 'ready') {
    return (
      <Column gap="tight">
        <CameraView
          ref={view}
          style={styles.camera}
          onCameraReady={() => setCamera('ready')}
          onMountError={() => {
            setCamera('closed');
            toast(t('common.failed'));
          }}
        />
        <ActionButton
          emphasis="main"
          glyph="camera"
          label={t('ai.generate.takePhoto')}
          busy={takeFrom.busy}
          disabled={camera !== 'ready'}
          onPress={() => takeFrom.run(async () => (await view.current?.takePictureAsync())?.uri)}
        />
        <ActionButton label={t('common.cancel')} onPress={() => setCamera('closed')} />
      </Column>
    );
  }
  return (
    <Column gap="tight">
      {uri !== null && <PhotoPreview uri={uri} />}
      <ActionButton
        glyph="camera"
        label={t('ai.generate.takePhoto')}
        onPress={() => openCamera.run()}
      />
      <ActionButton
        glyph="image"
        label={t('ai.generate.choosePhoto')}
        busy={takeFrom.busy}
        onPress={() => takeFrom.run(photos.pickFromLibrary)}
      />
      {camera === 'denied' && <AccessNeeded message={t('ai.generate.cameraNeeded')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  camera: { width: '100%', aspectRatio: 1, borderRadius: corner.pane, overflow: 'hidden' },
});
