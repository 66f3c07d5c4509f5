import { useTranslation } from 'react-i18next';
import { useFormats } from '@/lib/i18n';
import { Copy, Glyph, Lantern, Line, RoundButton } from '@/shared/components';

const APP_NAME = 'Kì-tî';

export function Masthead({ streak, onSettings }: { streak: number; onSettings(): void }) {
  const { t } = useTranslation();
  const days = useFormats().number(streak);
  return (
    <>
      <Line gap="tight" fill>
        <Lantern size={40} />
        <Copy kind="title" role="heading" maxFontSizeMultiplier={1.3}>
          {APP_NAME}
        </Copy>
      </Line>
      {streak > 0 && (
        <Line gap="hair" accessible aria-label={`${t('stats.streak')}: ${days}`}>
          <Glyph name="zap" size={18} ink="link" />
          <Copy kind="strong" maxFontSizeMultiplier={1.3}>
            {days}
          </Copy>
        </Line>
      )}
      <RoundButton glyph="settings" label={t('settings.title')} onPress={onSettings} />
    </>
  );
}
