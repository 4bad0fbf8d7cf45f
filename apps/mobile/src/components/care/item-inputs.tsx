import type { ItemFields, ItemForm } from '@petcare/domain/care/forms';
import { CARE_TYPES, REMIND_OFFSETS, REPEAT_UNITS } from '@petcare/domain/care/records';
import { type ReactElement, useState } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { ChoiceRow } from '@/components/controls/choice-row';
import { DateField } from '@/components/controls/date-field';
import { Field } from '@/components/controls/field';
import { FormTextEntry } from '@/components/controls/text-entry';
import { ProviderPicker } from '@/components/places/provider-picker';

import { careIcon } from './care-icons';
import { LinkedPlace } from './linked-place';

function PlaceInput({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (id: string | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <Field label={t('careItems.provider')}>
      {value ? (
        <>
          <LinkedPlace id={value} />
          <Button look="text" label={t('careItems.removeProvider')} onPress={() => onChange(null)} />
        </>
      ) : (
        <Button
          look="outline"
          icon="place"
          label={t('careItems.chooseProvider')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <ProviderPicker
          title={t('careItems.chooseProvider')}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            onChange(id);
            setPicking(false);
          }}
        />
      )}
    </Field>
  );
}

export function ItemInputs({ control }: { control: Control<ItemForm, unknown, ItemFields> }): ReactElement {
  const { t } = useTranslation();
  const repeatUnit = useWatch({ control, name: 'repeatUnit' });
  return (
    <>
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ChoiceRow
            label={t('careItems.type')}
            options={CARE_TYPES.map((type) => ({
              value: type,
              label: t(`careItems.types.${type}`),
              icon: careIcon(type),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextEntry control={control} name="title" label={t('careItems.title')} />
      {(['dueDate', 'dueTime'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label={t(`careItems.${name}`)}
              mode={name === 'dueDate' ? 'date' : 'time'}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        name="repeatUnit"
        render={({ field: { value, onChange } }) => (
          <ChoiceRow
            label={t('careItems.repeat')}
            options={REPEAT_UNITS.map((unit) => ({ value: unit, label: t(`careItems.units.${unit}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {repeatUnit !== 'none' && (
        <FormTextEntry
          control={control}
          name="repeatEvery"
          label={t(`careItems.interval.${repeatUnit}`)}
          inputMode="numeric"
        />
      )}
      <Controller
        control={control}
        name="remindOffsetMin"
        render={({ field: { value, onChange } }) => (
          <ChoiceRow
            label={t('careItems.reminder')}
            options={REMIND_OFFSETS.map((offset) => ({
              value: offset,
              label: t(`careItems.offsets.min${offset}`),
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="providerId"
        render={({ field: { value, onChange } }) => <PlaceInput value={value} onChange={onChange} />}
      />
    </>
  );
}
