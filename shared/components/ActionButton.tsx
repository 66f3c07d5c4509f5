import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, space, TOUCH_SIZE, useScheme, wash, type Scheme } from '@/theme';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

export type Emphasis = 'main' | 'plain' | 'danger' | 'link';

const INKS = { main: 'onLantern', plain: 'text', danger: 'danger', link: 'link' } as const;

function groundOf(emphasis: Emphasis, scheme: Scheme) {
  return {
    main: { backgroundColor: scheme.lantern, borderColor: scheme.lantern },
    plain: { backgroundColor: scheme.pane, borderColor: scheme.edge },
    danger: { backgroundColor: wash(scheme, 'danger'), borderColor: wash(scheme, 'danger') },
    link: { backgroundColor: 'transparent', borderColor: 'transparent' },
  }[emphasis];
}

type Props = TapProps & { label: string; emphasis?: Emphasis };

export function ActionButton(props: Props & { glyph?: GlyphName; busy?: boolean }) {
  const { label, glyph, emphasis = 'plain', busy, disabled, style, ...rest } = props;
  const scheme = useScheme();
  const ink = INKS[emphasis];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, groundOf(emphasis, scheme), style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={scheme[ink]} />
      ) : (
        glyph && <Glyph name={glyph} size={18} ink={ink} />
      )}
      <Copy kind="strong" ink={ink} centred>
        {label}
      </Copy>
    </Tap>
  );
}

/** An icon alone. Its label is for screen readers. */
export function RoundButton(props: Props & { glyph: GlyphName; size?: number }) {
  const { label, glyph, emphasis = 'plain', size = TOUCH_SIZE, ...rest } = props;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Tap
      aria-label={label}
      style={[styles.round, shape, groundOf(emphasis, useScheme())]}
      {...rest}
    >
      <Glyph name={glyph} size={Math.round(size * 0.44)} ink={INKS[emphasis]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  round: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
