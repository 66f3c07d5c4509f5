import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/lib/device';
import { FONTS } from '@/lib/fonts';
import { toPoj, toTailo } from '@/lib/romanization';
import {
  ActionButton,
  Caption,
  Column,
  Copy,
  Field,
  Line,
  Page,
  Pane,
  Pill,
  Romanized,
  toast,
  VERBATIM,
} from '@/shared/components';
import { useAction } from '@/shared/hooks';

const CONVERTERS = { toPoj, toTailo };
const DIRECTIONS = ['toPoj', 'toTailo'] as const;

export function ConverterScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  const [direction, setDirection] = useState<keyof typeof CONVERTERS>('toPoj');
  const [text, setText] = useState('');
  const settledText = useDeferredValue(text);
  const output = useMemo(() => CONVERTERS[direction](settledText), [direction, settledText]);

  const copy = useAction(async () => {
    await system.copyText(output);
    toast(t('converter.copied'));
  }, t('common.failed'));

  return (
    <Page
      title={t('converter.title')}
      footer={
        <ActionButton
          emphasis="main"
          glyph="copy"
          label={t('converter.copy')}
          disabled={output === ''}
          onPress={() => copy.run()}
        />
      }
    >
      <Line gap="tight" wrap>
        {DIRECTIONS.map((choice) => (
          <Pill
            key={choice}
            label={t(`converter.${choice}`)}
            selected={choice === direction}
            onPress={() => setDirection(choice)}
          />
        ))}
      </Line>
      <Field
        label={t('converter.input')}
        value={text}
        onChangeText={setText}
        multiline
        style={styles.input}
        {...VERBATIM}
      />
      <Column gap="hair">
        <Caption text={t('converter.output')} />
        <Pane>
          {output === '' ? (
            <Copy ink="quiet">{t('converter.hint')}</Copy>
          ) : (
            <Romanized text={output} size={18} selectable />
          )}
        </Pane>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 110,
    maxHeight: 200,
    fontFamily: FONTS.romanization,
    writingDirection: 'ltr',
  },
});
