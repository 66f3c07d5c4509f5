import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlayButton } from '@/features/audio';
import { soundOfEntry } from '@/features/audio/lib';
import {
  ActionButton,
  Copy,
  Glyph,
  LeaveQuestion,
  Line,
  Menu,
  Page,
  Tap,
} from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';
import { space } from '@/theme';
import type { AiWord } from '../lib/tasks';
import type { Verified } from '../lib/verify';
import { SuggestedWord } from './SuggestedWord';

type Draft = Verified<AiWord>;
type Props = { drafts: Draft[]; isSaving: boolean; onAdd(chosen: Draft[]): void; onCancel(): void };

export function DraftPicker({ drafts, isSaving, onAdd, onCancel }: Props) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(true);
  const [chosen, setChosen] = useState(() => drafts.filter((draft) => !draft.isInDeck));
  const toggle = (toggled: Draft) =>
    setChosen(
      drafts.filter((draft) =>
        draft === toggled ? !chosen.includes(draft) : chosen.includes(draft),
      ),
    );

  return (
    <Page
      title={t('ai.generate.title')}
      footer={
        <ActionButton
          emphasis="main"
          label={t('ai.generate.addSelected', { value: chosen.length })}
          busy={isSaving}
          disabled={chosen.length === 0}
          onPress={() => onAdd(chosen)}
        />
      }
    >
      <Copy kind="note" ink="quiet">
        {t('ai.caution')}
      </Copy>
      <Menu>
        {drafts.map((draft, index) => (
          <Line key={index} style={styles.row}>
            <Tap
              role="checkbox"
              aria-checked={chosen.includes(draft)}
              onPress={() => toggle(draft)}
              style={styles.choice}
            >
              <Glyph
                name={chosen.includes(draft) ? 'check-square' : 'square'}
                size={22}
                ink="link"
              />
              <SuggestedWord {...draft} />
            </Tap>
            <PlayButton sound={soundOfEntry(draft.entry)} />
          </Line>
        ))}
      </Menu>
      <ActionButton label={t('common.cancel')} onPress={onCancel} />
      <LeaveQuestion guard={guard} />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.base, paddingVertical: space.snug },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.snug },
});
