import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { DeckOrder, TagCount } from '@/features/cards/lib';
import { useFormats } from '@/lib/i18n';
import { Pill } from '@/shared/components';
import { space } from '@/theme';

type Props = {
  order: DeckOrder;
  tag: string | null;
  tags: TagCount[];
  cardCount: number;
  onOrder(order: DeckOrder): void;
  onTag(tag: string | null): void;
};

export function DeckFilters({ order, tag, tags, cardCount, onOrder, onTag }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      <Pill
        glyph="sliders"
        label={t(`deck.order.${order}`)}
        onPress={() => onOrder(order === 'due' ? 'created' : 'due')}
      />
      <Pill
        label={t('deck.all')}
        detail={formats.number(cardCount)}
        selected={tag === null}
        onPress={() => onTag(null)}
      />
      {tags.map((choice) => (
        <Pill
          key={choice.tag}
          label={choice.tag}
          detail={formats.number(choice.count)}
          selected={choice.tag === tag}
          onPress={() => onTag(choice.tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.base },
  pills: { gap: space.tight, paddingHorizontal: space.base },
});
