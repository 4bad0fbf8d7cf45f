import type { PetFields, PetForm } from '@petcare/domain/care/forms';
import { SEXES, SPECIES } from '@petcare/domain/care/records';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/controls/choice-row';
import { DateField } from '@/components/controls/date-field';
import { SwitchRow } from '@/components/controls/switch-row';
import { FormTextEntry } from '@/components/controls/text-entry';

import { PhotoInput } from './photo-input';

export function PetInputs({ control }: { control: Control<PetForm, unknown, PetFields> }): ReactElement {
  const { t } = useTranslation();
  const photo = useController({ control, name: 'photoId' }).field;
  const species = useController({ control, name: 'species' }).field;
  const sex = useController({ control, name: 'sex' }).field;
  const estimated = useController({ control, name: 'birthEstimated' }).field;
  const { field: birth, fieldState: birthState } = useController({ control, name: 'birthDate' });
  return (
    <>
      <PhotoInput photoId={photo.value} onChange={photo.onChange} />
      <FormTextEntry control={control} name="name" label={t('pets.name')} />
      <ChoiceRow
        label={t('pets.species')}
        options={SPECIES.map((value) => ({ value, label: t(`pets.speciesNames.${value}`) }))}
        value={species.value}
        onChange={species.onChange}
      />
      <SwitchRow label={t('pets.estimated')} value={estimated.value} onChange={estimated.onChange} />
      {estimated.value ? (
        <>
          <FormTextEntry control={control} name="ageYears" label={t('pets.ageYears')} inputMode="numeric" />
          <FormTextEntry control={control} name="ageMonths" label={t('pets.ageMonths')} inputMode="numeric" />
        </>
      ) : (
        <DateField
          label={t('pets.birthDate')}
          mode="date"
          value={birth.value}
          onChange={birth.onChange}
          error={birthState.error?.message}
        />
      )}
      <ChoiceRow
        label={t('pets.sex')}
        options={SEXES.map((value) => ({ value, label: t(`pets.sexes.${value}`) }))}
        value={sex.value}
        onChange={sex.onChange}
      />
      <FormTextEntry control={control} name="breed" label={t('pets.breed')} />
      <FormTextEntry control={control} name="weightKg" label={t('pets.weight')} inputMode="decimal" />
      <FormTextEntry control={control} name="notes" label={t('pets.notes')} multiline />
    </>
  );
}
