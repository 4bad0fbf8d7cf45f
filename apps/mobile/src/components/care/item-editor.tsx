import { itemFormSchema, itemFormValues } from '@petcare/domain/care/forms';
import type { CareItem, Pet } from '@petcare/domain/care/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { BackHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { useDiscardGuard } from '@/components/controls/use-discard-guard';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLanguage } from '@/i18n/i18n';
import { goBack } from '@/navigation/go-back';
import { care } from '@/stores/care-store';
import { offerReminders } from '@/stores/reminder-store';

import { DeleteItemButton } from './delete-item-button';
import { ItemActions } from './item-actions';
import { ItemInputs } from './item-inputs';
import { useCareWrite } from './use-care-write';

/** The form of a new item, or of an open one. */
export function ItemEditor({ pet, item }: { pet: Pet; item?: CareItem }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(
    itemFormSchema,
    itemFormValues(item, useLanguage(), useNow()),
  );
  const { isDirty } = formState;
  const { dialog, release } = useDiscardGuard(isDirty);
  const { write, failureNotice } = useCareWrite();
  const parent = `/pets/${pet.id}` as const;

  function leave(): void {
    release();
    goBack(parent);
  }

  const saveThen = (action: () => Promise<void>): Promise<void> =>
    handleSubmit(async (fields) => {
      if (!item) await care.addItem(pet.id, fields);
      // An untouched form must not write over what another device changed meanwhile.
      else if (isDirty) await care.editItem(item.id, fields);
      await action();
      leave();
    })();

  // The item is stored by now, so neither an unanswered prompt nor its failure may hold the form open.
  const save = (): Promise<void> => saveThen(async () => void offerReminders().catch(() => {}));

  return (
    <Page
      header={
        <BackHeader
          title={t(item ? 'careItems.itemTitle' : 'careItems.add')}
          subtitle={pet.name}
          parent={parent}
          trailing={item && <DeleteItemButton item={item} onDeleted={leave} />}
        />
      }
      footer={
        <>
          {failureNotice}
          <Button label={t('common.save')} onPress={() => write(save)} />
        </>
      }
    >
      {item && <ItemActions item={item} saveThen={saveThen} />}
      <ItemInputs control={control} />
      {dialog}
    </Page>
  );
}
