import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LANGUAGES } from '@/lib/i18n/languages';
import { fold } from '@/lib/text';
import { Menu, MenuOption, Notice, QueryBox, usePagePadding } from '@/shared/components';
import { space } from '@/theme';
import { usePreferences, useUpdatePreferences } from '../hooks/usePreferences';
import { languageChange } from '../lib/preferences';

export function LanguagePicker() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const update = useUpdatePreferences();
  const padding = usePagePadding();
  const [filter, setFilter] = useState('');
  const list = useRef<ScrollView>(null);
  const hasOpened = useRef(false);

  const shown = LANGUAGES.filter(({ tag, name }) =>
    fold(`${name} ${t(`languages.${tag}`)} ${tag}`).includes(fold(filter)),
  );

  function openOnRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasOpened.current) return;
    hasOpened.current = true;
    list.current?.scrollTo({ y: Math.max(0, layout.y - 1.5 * layout.height), animated: false });
  }

  return (
    <>
      <View style={styles.filter}>
        <QueryBox label={t('preferences.findLanguage')} value={filter} onChangeText={setFilter} />
      </View>
      <ScrollView ref={list} contentContainerStyle={padding} keyboardShouldPersistTaps="handled">
        {shown.length === 0 ? (
          <Notice glyph="globe" title={t('search.noMatch')} />
        ) : (
          <Menu>
            {shown.map(({ tag, name }) => (
              <MenuOption
                key={tag}
                label={name}
                detail={t(`languages.${tag}`)}
                checked={tag === preferences.nativeLang}
                onLayout={tag === preferences.nativeLang ? openOnRow : undefined}
                onPress={() => update(languageChange(preferences, tag))}
              />
            ))}
          </Menu>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.base, paddingBottom: space.tight },
});
