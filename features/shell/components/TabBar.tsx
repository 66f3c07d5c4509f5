import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Copy, Frost, Glyph, Tap } from '@/shared/components';
import { corner, space, useScheme, wash } from '@/theme';

export const TABS = [
  { route: 'index', label: 'tabs.home', glyph: 'home' },
  { route: 'deck', label: 'tabs.deck', glyph: 'layers' },
  { route: 'search', label: 'tabs.search', glyph: 'search' },
  { route: 'stats', label: 'tabs.stats', glyph: 'bar-chart-2' },
] as const;

const inkOf = (isCurrent: boolean) => (isCurrent ? 'link' : 'quiet');

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const current = state.routes[state.index]?.name;

  return (
    <Frost role="tablist" style={[styles.bar, { bottom: insets.bottom + space.snug }]}>
      {TABS.map(({ route, label, glyph }) => {
        const isCurrent = route === current;
        const ink = inkOf(isCurrent);
        return (
          <Tap
            key={route}
            role="tab"
            aria-label={t(label)}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, isCurrent && { backgroundColor: wash(scheme, 'link') }]}
          >
            <Glyph name={glyph} ink={ink} />
            <Copy
              kind="tiny"
              ink={ink}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(label)}
            </Copy>
          </Tap>
        );
      })}
    </Frost>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: space.base,
    end: space.base,
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: corner.sheet,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.sheet - space.hair,
  },
});
