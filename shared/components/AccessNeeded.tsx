import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device';
import { ActionButton } from './ActionButton';
import { Column } from './Layout';
import { Remark } from './Notices';

/** After a refusal the system doesn't ask again, so the way on is through its settings. */
export function AccessNeeded({ message }: { message: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Column gap="tight">
      <Remark text={message} />
      <ActionButton
        glyph="settings"
        label={t('common.openSettings')}
        onPress={() => system.openSettings()}
      />
    </Column>
  );
}
