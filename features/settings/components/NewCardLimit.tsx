import { useTranslation } from 'react-i18next';
import { usePreferences, useUpdatePreferences } from '@/features/preferences';
import { MAX_NEW_PER_DAY } from '@/features/preferences/lib';
import { MenuItem, RoundButton } from '@/shared/components';

/** The limit moves by one up to here, and by five beyond. */
const FINE_UP_TO = 20;

export function NewCardLimit() {
  const { t } = useTranslation();
  const { newPerDay } = usePreferences();
  const update = useUpdatePreferences();
  const fewer = newPerDay - (newPerDay > FINE_UP_TO ? 5 : 1);
  const more = Math.min(MAX_NEW_PER_DAY, newPerDay + (newPerDay >= FINE_UP_TO ? 5 : 1));
  const shown = t('deck.cards', { count: newPerDay });

  return (
    <MenuItem label={t('settings.newPerDay')} detail={shown}>
      <RoundButton
        glyph="minus"
        label={t('settings.fewer')}
        aria-valuetext={shown}
        disabled={newPerDay === 0}
        onPress={() => update({ newPerDay: fewer })}
      />
      <RoundButton
        glyph="plus"
        label={t('settings.more')}
        aria-valuetext={shown}
        disabled={newPerDay === MAX_NEW_PER_DAY}
        onPress={() => update({ newPerDay: more })}
      />
    </MenuItem>
  );
}
