import { useTranslation } from 'react-i18next';
import { tagKey, uniqueTags } from '@/features/cards/lib';
import { Column, Field, Line, Pill } from '@/shared/components';
import { useDeckTags } from '../hooks/useDeckTags';
import { withTypedTags } from '../lib/draft';
import type { SectionProps } from './sectionProps';

const SUGGESTIONS = 6;

export function TagsField({ draft, onChange, errorOf }: SectionProps) {
  const { t } = useTranslation();
  const chosen = new Set(draft.tags.map(tagKey));
  const suggestions = useDeckTags()
    .filter(
      ({ tag }) => !chosen.has(tagKey(tag)) && tagKey(tag).includes(tagKey(draft.tagText.trim())),
    )
    .sort((a, b) => b.count - a.count)
    .slice(0, SUGGESTIONS);

  return (
    <Column gap="hair">
      <Field
        label={t('editor.tags')}
        placeholder={t('editor.tagsHint')}
        value={draft.tagText}
        onChangeText={(tagText) => onChange({ tagText })}
        onSubmitEditing={() => onChange(withTypedTags(draft))}
        error={errorOf('tags')}
        autoCapitalize="none"
        submitBehavior="submit"
      />
      <Line gap="tight" wrap style={{ rowGap: 0 }}>
        {draft.tags.map((tag) => (
          <Pill
            key={tag}
            selected
            label={tag}
            aria-label={t('editor.removeTag', { tag })}
            onPress={() => onChange({ tags: draft.tags.filter((other) => other !== tag) })}
          />
        ))}
        {suggestions.map(({ tag }) => (
          <Pill
            key={tag}
            glyph="plus"
            label={tag}
            aria-label={t('editor.addTag', { tag })}
            onPress={() => onChange({ tags: uniqueTags([...draft.tags, tag]), tagText: '' })}
          />
        ))}
      </Line>
    </Column>
  );
}
