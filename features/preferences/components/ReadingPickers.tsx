import { useTranslation } from 'react-i18next';
import type { ReadingAid } from '@/lib/i18n/languages';
import { toPoj } from '@/lib/romanization';
import { Annotated, Menu, MenuOption, Romanized } from '@/shared/components';
import { usePreferences, useUpdatePreferences } from '../hooks/usePreferences';
import { ROMANIZATIONS } from '../lib/preferences';

const MANDARIN_SAMPLE = '房子';
const TAILO_SAMPLE = 'Tsia̍h-pá--buē?';

export function ReadingAidPicker({ choices }: { choices: readonly ReadingAid[] }) {
  const { t } = useTranslation();
  const { readingAid, nativeLang } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Menu>
      {choices.map((aid) => (
        <MenuOption
          key={aid}
          label={t(`preferences.aids.${aid}`)}
          detail={<Annotated text={MANDARIN_SAMPLE} aid={aid} reader={nativeLang} size={26} />}
          checked={aid === readingAid}
          onPress={() => update({ readingAid: aid, readingAidPicked: true })}
        />
      ))}
    </Menu>
  );
}

export function RomanizationPicker() {
  const { t } = useTranslation();
  const { romanization } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Menu>
      {ROMANIZATIONS.map((system) => (
        <MenuOption
          key={system}
          label={t(`preferences.systems.${system}`)}
          detail={
            <Romanized text={system === 'poj' ? toPoj(TAILO_SAMPLE) : TAILO_SAMPLE} size={22} />
          }
          checked={system === romanization}
          onPress={() => update({ romanization: system })}
        />
      ))}
    </Menu>
  );
}
