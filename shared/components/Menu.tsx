import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Ink } from '@/theme';
import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { Column, Hairline, Pane } from './Layout';
import { Tap, type TapProps } from './Tap';

export function Caption({ text }: { text: string }) {
  return (
    <Copy kind="label" ink="quiet" role="heading" style={styles.caption}>
      {text}
    </Copy>
  );
}

/** Rows on one pane, parted by hairlines. */
export function Menu({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="tight">
      {title !== undefined && <Caption text={title} />}
      <Pane style={styles.menu}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
      </Pane>
    </Column>
  );
}

type Wording = { label: string; detail?: ReactNode; ink?: Ink };

function ItemText({ label, detail, ink }: Wording) {
  return (
    <View style={styles.text}>
      <Copy kind="strong" ink={ink}>
        {label}
      </Copy>
      {typeof detail === 'string' ? (
        <Copy kind="note" ink="quiet">
          {detail}
        </Copy>
      ) : (
        detail
      )}
    </View>
  );
}

/** A row that is only read, or that holds controls of its own. */
export function MenuItem({ children, ...wording }: Wording & { children?: ReactNode }) {
  return (
    <View style={styles.item}>
      <ItemText {...wording} />
      {children}
    </View>
  );
}

export function MenuLink({
  glyph,
  onPress,
  ...wording
}: Wording & { glyph: GlyphName; onPress(): void }) {
  return (
    <Tap style={styles.item} onPress={() => onPress()}>
      <Glyph name={glyph} ink={wording.ink ?? 'link'} />
      <ItemText {...wording} />
      <Glyph name="chevron-right" size={18} ink="quiet" />
    </Tap>
  );
}

export function MenuOption({
  label,
  detail,
  checked,
  ...rest
}: Wording & TapProps & { checked: boolean }) {
  return (
    <Tap role="radio" aria-checked={checked} style={styles.item} {...rest}>
      <ItemText label={label} detail={detail} ink={checked ? 'link' : 'text'} />
      <Glyph name={checked ? 'check-circle' : 'circle'} ink={checked ? 'link' : 'fieldEdge'} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.hair },
  menu: { padding: 0, gap: 0 },
  item: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
  },
  text: { flex: 1, gap: 2, alignItems: 'flex-start' },
});
