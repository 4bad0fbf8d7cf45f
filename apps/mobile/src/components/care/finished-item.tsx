import { canUndo } from '@petcare/domain/care/items';
import type { CareItem, Pet } from '@petcare/domain/care/records';
import { itemTitle } from '@petcare/domain/care/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { BackHeader } from '@/components/controls/headers';
import { ListRow } from '@/components/controls/list-row';
import { Page } from '@/components/controls/page';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { goBack } from '@/navigation/go-back';
import { care, useCare } from '@/stores/care-store';

import { careIcon } from './care-icons';
import { DeleteItemButton } from './delete-item-button';
import { LinkedPlace } from './linked-place';
import { useCareWrite } from './use-care-write';

/** The record of an item that was done or skipped. */
export function FinishedItem({ pet, item }: { pet: Pet; item: CareItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const mayUndo = useCare(({ items }) => canUndo(item, items, now));
  const { write, failureNotice } = useCareWrite();
  const parent = `/pets/${pet.id}` as const;
  return (
    <Page
      header={
        <BackHeader
          title={t('careItems.itemTitle')}
          subtitle={pet.name}
          parent={parent}
          trailing={<DeleteItemButton item={item} onDeleted={() => goBack(parent)} />}
        />
      }
    >
      <Card>
        <ListRow
          icon={careIcon(item.type)}
          label={itemTitle(item, language)}
          detail={t(`careItems.types.${item.type}`)}
        />
        <ListRow
          icon="calendar"
          label={formatDate(language, item.dueAt, 'dateTime')}
          detail={t('careItems.dueDate')}
        />
        {item.doneAt === null ? (
          <ListRow icon="skip" label={t('careItems.skipped')} />
        ) : (
          <ListRow
            icon="done"
            label={t('careItems.doneOn', { date: formatDate(language, item.doneAt) })}
            detail={item.doneNotes}
          />
        )}
        {!!item.providerId && <LinkedPlace id={item.providerId} />}
      </Card>
      {failureNotice}
      {mayUndo && (
        <Button
          look="outline"
          icon="undo"
          label={t('common.undo')}
          onPress={() => write(() => care.undo(item.id))}
        />
      )}
    </Page>
  );
}
