import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useDirection } from '@/lib/i18n';
import { corner, space, useScheme } from '@/theme';
import { ActionButton, type Emphasis } from './ActionButton';
import { Copy } from './Copy';
import { Column } from './Layout';

type OverlayProps = { onBack(): void; children: ReactNode };

/** A window over the whole app. It is a native root, so it is told the direction afresh. */
export function Overlay({ onBack, children }: OverlayProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      <View style={{ flex: 1, direction: useDirection() }}>{children}</View>
    </Modal>
  );
}

type Props = {
  title: string;
  body?: string;
  actions?: { label: string; emphasis?: Emphasis; onPress(): void }[];
  /** Without it the dialog can't be closed, as while a job runs. */
  onDismiss?(): void;
  dismissLabel?: string;
  children?: ReactNode;
};

/** The system's own alert would follow the phone's direction, and not the app's language. */
export function Dialog({ title, body, actions = [], onDismiss, dismissLabel, children }: Props) {
  const { t } = useTranslation();
  const scheme = useScheme();
  return (
    <Overlay onBack={() => onDismiss?.()}>
      <ScrollView
        style={{ backgroundColor: scheme.scrim }}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <Column style={[styles.dialog, { backgroundColor: scheme.raised }]}>
          <Copy kind="heading" role="heading">
            {title}
          </Copy>
          {body !== undefined && <Copy ink="quiet">{body}</Copy>}
          {children}
          {actions.map((action) => (
            <ActionButton key={action.label} {...action} />
          ))}
          {onDismiss && (
            <ActionButton label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
          )}
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.roomy,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.roomy,
    borderRadius: corner.sheet,
  },
});
