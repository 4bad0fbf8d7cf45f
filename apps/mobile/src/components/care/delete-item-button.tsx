import type { CareItem } from '@petcare/domain/care/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/icon-button';
import { care } from '@/stores/care-store';
import { showToast } from '@/stores/toast-store';

export function DeleteItemButton({
  item,
  onDeleted,
}: {
  item: CareItem;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showFailure = (): void => showToast(t('careItems.saveFailed'));

  async function remove(): Promise<void> {
    await care.deleteItem(item.id);
    showToast(t('careItems.deleted'), {
      label: t('common.undo'),
      onPress: () => care.restoreItem(item.id).catch(showFailure),
    });
    onDeleted();
  }

  return (
    <IconButton
      icon="delete"
      color="error"
      label={t('common.delete')}
      onPress={() => remove().catch(showFailure)}
    />
  );
}
