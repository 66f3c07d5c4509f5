import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, space, useScheme } from '@/theme';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

export function Column({ gap = 'snug', fill, style, ...rest }: Props) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill, style]} {...rest} />;
}

export function Line({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column style={[styles.line, wrap && styles.wrap, style]} {...rest} />;
}

/** The frosted surface that content sits on. */
export function Pane({ style, ...rest }: Props) {
  const scheme = useScheme();
  const colours = { backgroundColor: scheme.pane, borderColor: scheme.edge };
  return <Column style={[styles.pane, colours, style]} {...rest} />;
}

export function Hairline() {
  return <View style={[styles.hairline, { backgroundColor: useScheme().edge }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  pane: { padding: space.base, borderRadius: corner.pane, borderWidth: StyleSheet.hairlineWidth },
  hairline: { height: StyleSheet.hairlineWidth, alignSelf: 'stretch' },
});
