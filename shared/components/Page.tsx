import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme';
import { goBack } from '../navigation';
import { RoundButton } from './ActionButton';
import { Backdrop } from './Backdrop';
import { Copy } from './Copy';
import { Column, Line } from './Layout';

const TAB_BAR_CLEARANCE = 104;

/** The padding of a page's scrolling content, which in a tab ends above the floating bar. */
export function usePagePadding({ inTab = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = inTab ? bottom + TAB_BAR_CLEARANCE : space.base;
  return { paddingHorizontal: space.base, paddingTop: space.hair, paddingBottom };
}

type Props = {
  title?: string;
  /** At the end of the title's line. */
  actions?: ReactNode;
  /** Takes the place of the back button and the title. */
  bar?: ReactNode;
  /** Stays above the content. */
  pinned?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Covers the page, and hides it from screen readers. */
  cover?: ReactNode;
  inTab?: boolean;
  /** False where the content is a list, or fills the screen. */
  scrolls?: boolean;
  children?: ReactNode;
};

/** The frame of every screen. It clears the notch, the home bar and the keyboard. */
export function Page(props: Props) {
  const { title, actions, bar, pinned, footer, cover, inTab, scrolls = true, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding({ inTab });

  return (
    <View style={styles.fill}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={styles.fill} aria-hidden={Boolean(cover)}>
        <View
          style={[
            styles.column,
            { paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom },
          ]}
        >
          <Line style={styles.bar}>
            {bar ?? (
              <>
                {!inTab && (
                  <RoundButton glyph="arrow-left" label={t('common.back')} onPress={goBack} />
                )}
                <Copy
                  kind={inTab ? 'title' : 'heading'}
                  role="heading"
                  maxFontSizeMultiplier={1.4}
                  style={styles.fill}
                >
                  {title}
                </Copy>
              </>
            )}
            {actions}
          </Line>
          {pinned && (
            <Column gap="hair" style={styles.pinned}>
              {pinned}
            </Column>
          )}
          {scrolls ? (
            <ScrollView
              contentContainerStyle={[styles.content, padding]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <Column gap="tight" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      {cover}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  bar: { minHeight: 64, paddingHorizontal: space.base, paddingVertical: space.tight },
  pinned: { paddingHorizontal: space.base, paddingBottom: space.tight },
  content: { flexGrow: 1, gap: space.base },
  footer: { paddingHorizontal: space.base, paddingVertical: space.snug },
});
