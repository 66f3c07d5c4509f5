import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDirection } from '@/lib/i18n';
import { corner, lettering, space, useScheme } from '@/theme';
import { RoundButton } from './ActionButton';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Column, Line } from './Layout';
import { Remark } from './Notices';

/** For text that no keyboard's dictionary knows. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

type InputProps = TextInputProps & { label: string };

/** A placeholder runs the way that the interface does. Typed text runs its own way. */
function useFlow(value: string | undefined) {
  const direction = useDirection();
  return { writingDirection: direction === 'rtl' && !value ? 'rtl' : 'auto' } as const;
}

export function Input({ label, style, multiline, ...rest }: InputProps) {
  const flow = useFlow(rest.value);
  const scheme = useScheme();
  const colours = {
    color: scheme.text,
    backgroundColor: scheme.pane,
    borderColor: scheme.fieldEdge,
  };
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      placeholderTextColor={scheme.quiet}
      style={[styles.box, styles.input, multiline && styles.multiline, colours, flow, style]}
      {...rest}
    />
  );
}

/** An input under its label, with its error beside it. */
export function Field({ error, style, ...input }: InputProps & { error?: string }) {
  const scheme = useScheme();
  return (
    <Column gap="hair">
      <Copy kind="label" ink="quiet" aria-hidden>
        {input.label}
      </Copy>
      <Input style={[error !== undefined && { borderColor: scheme.danger }, style]} {...input} />
      {error !== undefined && <Remark text={error} />}
    </Column>
  );
}

type QueryProps = InputProps & { value: string; onChangeText(text: string): void };

export function QueryBox({ label, ...input }: QueryProps) {
  const { t } = useTranslation();
  const flow = useFlow(input.value);
  const scheme = useScheme();
  const colours = { backgroundColor: scheme.pane, borderColor: scheme.fieldEdge };
  return (
    <Line gap="tight" style={[styles.box, colours]}>
      <Glyph name="search" size={18} ink="quiet" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={scheme.quiet}
        returnKeyType="search"
        style={[styles.input, styles.query, flow, { color: scheme.text }]}
        {...VERBATIM}
        {...input}
      />
      {input.value !== '' && (
        <RoundButton
          glyph="x"
          emphasis="link"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.snug,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  input: { fontSize: lettering.body.fontSize, paddingVertical: space.snug },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  query: { flex: 1, minWidth: 0 },
});
