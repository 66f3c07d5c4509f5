import { StyleSheet, View } from 'react-native';
import { corner, space, useScheme, wash, type Ink } from '@/theme';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Tap, type TapProps } from './Tap';

type PillProps = TapProps & {
  label: string;
  detail?: string;
  glyph?: GlyphName;
  selected?: boolean;
};

/** A small choice to press. Its target is taller than it looks. */
export function Pill({ label, detail, glyph, selected, ...rest }: PillProps) {
  const scheme = useScheme();
  const ink = selected ? 'onLantern' : 'text';
  const colours = {
    backgroundColor: selected ? scheme.lantern : scheme.pane,
    borderColor: selected ? scheme.lantern : scheme.edge,
  };
  const shownGlyph = selected ? 'check' : glyph;
  return (
    <Tap aria-label={label} aria-selected={selected} style={styles.target} {...rest}>
      <View style={[styles.pill, colours]}>
        {shownGlyph && <Glyph name={shownGlyph} size={14} ink={ink} />}
        <Copy kind="label" ink={ink}>
          {label}
        </Copy>
        {detail !== undefined && (
          <Copy kind="label" ink={selected ? ink : 'link'} style={styles.detail}>
            {detail}
          </Copy>
        )}
      </View>
    </Tap>
  );
}

/** A small fact to read. */
export function Stamp({ label, ink = 'quiet' }: { label: string; ink?: Ink }) {
  return (
    <View style={[styles.stamp, { backgroundColor: wash(useScheme(), ink) }]}>
      <Copy kind="tiny" ink={ink}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 3, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderRadius: corner.chip,
    borderWidth: 1,
  },
  detail: { flexShrink: 0 },
  stamp: {
    maxWidth: '100%',
    paddingHorizontal: space.tight,
    paddingVertical: 2,
    borderRadius: corner.chip,
  },
});
