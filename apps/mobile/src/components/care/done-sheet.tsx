import { localDate } from '@petcare/domain/care/dates';
import { type DoneFields, doneFormSchema } from '@petcare/domain/care/forms';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { DateField } from '@/components/controls/date-field';
import { Sheet } from '@/components/controls/sheet';
import { FormTextEntry } from '@/components/controls/text-entry';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';

import { useCareWrite } from './use-care-write';

interface Props {
  onDone: (done: DoneFields) => Promise<void>;
  onClose: () => void;
}

export function DoneSheet({ onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { control, handleSubmit } = useSchemaForm(doneFormSchema(now), { date: localDate(now), notes: '' });
  const { write, failureNotice } = useCareWrite();
  const footer = (
    <>
      {failureNotice}
      <Button label={t('careItems.markDone')} onPress={() => write(handleSubmit(onDone))} />
    </>
  );
  return (
    <Sheet title={t('careItems.markDone')} onClose={onClose} footer={footer}>
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={t('careItems.dateDone')}
            mode="date"
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextEntry control={control} name="notes" label={t('careItems.notes')} multiline />
    </Sheet>
  );
}
