import { missingPlaceSchema } from '@petcare/domain/corrections/report';
import { CATEGORIES, type Category } from '@petcare/domain/directory/provider';
import { areaName, nearestDistrict } from '@petcare/domain/geo/areas';
import type { Position } from '@petcare/domain/geo/position';
import { type ReactElement, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { Field } from '@/components/controls/field';
import { ListRow } from '@/components/controls/list-row';
import { FormTextEntry } from '@/components/controls/text-entry';
import { useDiscardGuard } from '@/components/controls/use-discard-guard';
import { ReportPage } from '@/components/corrections/report-page';
import { SpotPicker } from '@/components/corrections/spot-picker';
import { SPACE } from '@/design/metrics';
import { useMapLink } from '@/hooks/use-map-link';
import { useOrigin } from '@/hooks/use-origin';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLanguage } from '@/i18n/i18n';

// "24 hours" follows from the hours.
const KINDS_OF_PLACE = CATEGORIES.filter((category) => category !== 'h24');

interface ChipsProps {
  chosen: Category[];
  invalid: boolean;
  onChange: (chosen: Category[]) => void;
}

function CategoryChoice({ chosen, invalid, onChange }: ChipsProps): ReactElement {
  const { t } = useTranslation();
  const toggle = (category: Category): void =>
    onChange(
      chosen.includes(category) ? chosen.filter((other) => other !== category) : [...chosen, category],
    );
  return (
    <Field label={t('reports.categories')} error={invalid ? t('reports.chooseCategory') : undefined}>
      <View role="group" aria-label={t('reports.categories')} style={styles.chips}>
        {KINDS_OF_PLACE.map((category) => (
          <Chip
            key={category}
            label={t(`places.categories.${category}`)}
            selected={chosen.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
    </Field>
  );
}

export default function MissingPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ around }] = useMapLink();
  const { position } = useOrigin(around);
  const [picking, setPicking] = useState(true);
  const form = useSchemaForm(missingPlaceSchema, {
    kind: 'missing',
    lat: position.lat,
    lng: position.lng,
    name: '',
    categories: [],
  });
  const { control } = form;
  const [lat, lng, ...typed] = useWatch({
    control,
    name: ['lat', 'lng', 'name', 'address', 'phone', 'hours', 'note'],
  });
  const { dialog, release } = useDiscardGuard(typed.some(Boolean));

  function moveTo(spot: Position): void {
    form.setValue('lat', spot.lat);
    form.setValue('lng', spot.lng);
    setPicking(false);
  }

  return (
    <>
      {picking ? (
        <SpotPicker start={{ lat, lng }} onPick={moveTo} />
      ) : (
        <ReportPage title={t('reports.missingTitle')} form={form} onSent={release}>
          <ListRow
            icon="place"
            label={t('reports.spot', { district: areaName(nearestDistrict({ lat, lng }), language) })}
            detail={t('reports.changeSpot')}
            onPress={() => setPicking(true)}
          />
          <FormTextEntry control={control} name="name" label={t('reports.name')} />
          <Controller
            control={control}
            name="categories"
            render={({ field, fieldState }) => (
              <CategoryChoice chosen={field.value} invalid={fieldState.invalid} onChange={field.onChange} />
            )}
          />
          <FormTextEntry control={control} name="address" label={t('reports.address')} />
          <FormTextEntry control={control} name="phone" label={t('reports.phone')} inputMode="tel" />
          <FormTextEntry
            control={control}
            name="hours"
            label={t('reports.hours')}
            hint={t('reports.hoursHint')}
            multiline
          />
          <FormTextEntry control={control} name="note" label={t('reports.note')} multiline />
        </ReportPage>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
