import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { usePreferences } from '@/features/preferences';
import { Column, Copy, Pane } from '@/shared/components';
import { corner } from '@/theme';
import type { AiTask } from '../lib/tasks';

export function PhotoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      aria-label={t('ai.generate.photo')}
      source={{ uri }}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}

function Part({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="hair">
      <Copy kind="label" ink="link">
        {label}
      </Copy>
      {children}
    </Column>
  );
}

/** All that a request holds of the learner's. */
export function RequestContents({ task: { request, attachment } }: { task: AiTask<unknown> }) {
  const { t } = useTranslation();
  const { nativeLang, romanization, readingAid } = usePreferences();
  const earlier = request.turns.slice(0, -1);
  const text = request.turns.at(-1)?.text ?? '';

  // Only the teacher writes readings into its answers. For words, the app adds them itself.
  const settings: string[] = [t(`languages.${nativeLang}`)];
  if (request.feature === 'teacher') {
    settings.push(t(`preferences.systems.${romanization}`));
    if (readingAid !== 'none') settings.push(t(`preferences.aids.${readingAid}`));
  }

  return (
    <Pane>
      {text !== '' && (
        <Part label={t('ai.notice.text')}>
          <Copy>{text}</Copy>
        </Part>
      )}
      {attachment?.kind === 'photo' && (
        <Part label={t('ai.notice.photo')}>
          <PhotoPreview uri={attachment.uri} />
        </Part>
      )}
      {attachment?.kind === 'voice' && (
        <Part label={t('ai.generate.voice')}>
          <Copy>{t('time.seconds', { count: attachment.seconds })}</Copy>
        </Part>
      )}
      <Part label={t('ai.notice.settings')}>
        <Copy>{settings.join(' · ')}</Copy>
      </Part>
      {request.feature === 'teacher' && (
        <Part label={t('ai.notice.earlier')}>
          {earlier.length === 0 && <Copy>{t('ai.notice.noEarlier')}</Copy>}
          {earlier.map((turn, index) => (
            <Copy key={index} kind="note">
              {turn.text}
            </Copy>
          ))}
        </Part>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 180, borderRadius: corner.control },
});
