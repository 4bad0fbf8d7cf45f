import { reportSchema } from '@petcare/domain/corrections/report';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/controls/choice-row';
import { FormTextEntry } from '@/components/controls/text-entry';
import { useDiscardGuard } from '@/components/controls/use-discard-guard';
import { ReportPage } from '@/components/corrections/report-page';
import { useNow } from '@/hooks/use-now';
import { usePlace } from '@/hooks/use-place';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLanguage } from '@/i18n/i18n';
import { placeName } from '@/i18n/place-words';

import NotFoundScreen from './not-found-screen';

const KINDS = ['hours', 'phone', 'closed'] as const;

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const { place, gone } = usePlace(providerId, useNow());
  const form = useSchemaForm(reportSchema, { kind: 'hours', providerId, hours: '', note: '' });
  const { control } = form;
  const [kind, ...typed] = useWatch({ control, name: ['kind', 'hours', 'phone', 'note'] });
  const { dialog, release } = useDiscardGuard(!gone && typed.some(Boolean));

  if (gone) return <NotFoundScreen />;
  return (
    <ReportPage
      title={t('reports.title')}
      subtitle={place && placeName(language, place.pin)}
      form={form}
      onSent={release}
    >
      <ChoiceRow
        label={t('reports.whatIsWrong')}
        options={KINDS.map((value) => ({ value, label: t(`reports.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.setValue('kind', value)}
      />
      {kind === 'hours' && (
        <FormTextEntry
          control={control}
          name="hours"
          label={t('reports.rightHours')}
          hint={t('reports.hoursHint')}
          multiline
        />
      )}
      {kind === 'phone' && (
        <FormTextEntry control={control} name="phone" label={t('reports.rightPhone')} inputMode="tel" />
      )}
      <FormTextEntry control={control} name="note" label={t('reports.note')} multiline />
      {dialog}
    </ReportPage>
  );
}
