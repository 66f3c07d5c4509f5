import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormats } from '@/lib/i18n';
import { corner, LARGE_TEXT, space, useScheme, wash, type Ink } from '@/theme';
import { Copy } from './Copy';
import { Line } from './Layout';

/** A large number over what it counts. In a wrapping line, two fit side by side. */
export function Figure({
  value,
  label,
  ink = 'link',
}: {
  value: string;
  label: string;
  ink?: Ink;
}) {
  const scheme = useScheme();
  const flexBasis = useWindowDimensions().fontScale > LARGE_TEXT ? '100%' : '40%';
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, { flexBasis, backgroundColor: wash(scheme, ink) }]}
    >
      <Copy
        kind="figure"
        ink={ink}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Copy>
      <Copy kind="label">{label}</Copy>
    </View>
  );
}

/** A label with its number at the end of the line. */
export function Tally({ label, count, ink }: { label: string; count: number; ink?: Ink }) {
  const value = useFormats().number(count);
  return (
    <Line accessible aria-label={`${label}: ${value}`} style={styles.tally}>
      <Copy ink={ink}>{label}</Copy>
      <Copy kind="strong" style={styles.rigid}>
        {value}
      </Copy>
    </Line>
  );
}

/** `share` runs from 0 to 1. */
export function Meter({ share, label }: { share: number; label: string }) {
  const scheme = useScheme();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: scheme.edge }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: scheme.link }} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, padding: space.snug, borderRadius: corner.control },
  tally: { justifyContent: 'space-between' },
  rigid: { flexShrink: 0 },
  track: { height: 6, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
});
