import { homeFormSchema } from '@petcare/domain/care/forms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCareWrite } from '@/components/care/use-care-write';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/controls/sheet';
import { FormTextEntry } from '@/components/controls/text-entry';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { care } from '@/stores/care-store';

export function RenameHomeSheet({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(homeFormSchema, { name });
  const { write, failureNotice } = useCareWrite();
  const save = handleSubmit((fields) => care.renameHome(fields.name).then(onClose));
  return (
    <Sheet
      title={t('pets.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => write(save)} />}
    >
      <FormTextEntry control={control} name="name" label={t('pets.homeName')} />
      {failureNotice}
    </Sheet>
  );
}
