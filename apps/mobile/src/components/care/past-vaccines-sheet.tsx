import { pastDateSchema } from '@petcare/domain/care/forms';
import type { CareItem, Pet } from '@petcare/domain/care/records';
import type { ChecklistAnswer } from '@petcare/domain/care/schedule';
import { itemTitle } from '@petcare/domain/care/timeline';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { ChoiceRow } from '@/components/controls/choice-row';
import { DateField } from '@/components/controls/date-field';
import { Icon } from '@/components/controls/icon';
import { ListRow } from '@/components/controls/list-row';
import { Sheet } from '@/components/controls/sheet';
import { Text } from '@/components/controls/text';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { care } from '@/stores/care-store';

import { useCareWrite } from './use-care-write';

/** Each ticked vaccine's id, with the date last given if it repeats. */
type Ticks = Record<string, string | null>;

interface Props {
  pet: Pet;
  vaccines: CareItem[];
  onClose: () => void;
}

/** Starts with nothing ticked, so that no shot is recorded that was never given. */
export function PastVaccinesSheet({ pet, vaccines, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const ticksSchema = z.object({ ticks: z.record(z.string(), pastDateSchema(useNow()).nullable()) });
  const { control, handleSubmit, setValue, formState } = useSchemaForm(ticksSchema, { ticks: {} });
  const ticks: Ticks = useWatch({ control, name: 'ticks' });
  const [rest, setRest] = useState<'leave' | 'skip'>('leave');
  const { write, failureNotice } = useCareWrite();
  const setTicks = (changed: Ticks): void =>
    setValue('ticks', changed, { shouldValidate: formState.isSubmitted });

  function toggle({ id, repeatUnit }: CareItem): void {
    const { [id]: tick, ...others } = ticks;
    setTicks(tick === undefined ? { ...others, [id]: repeatUnit === 'none' ? null : '' } : others);
  }

  const save = handleSubmit(async ({ ticks: given }) => {
    await care.answerChecklist(
      vaccines.flatMap(({ id }): ChecklistAnswer[] => {
        if (id in given) return [{ id, given: true, lastGivenOn: given[id] ?? undefined }];
        return rest === 'skip' ? [{ id, given: false }] : [];
      }),
    );
    onClose();
  });

  return (
    <Sheet
      title={t('careItems.past.title')}
      onClose={onClose}
      footer={
        <>
          {failureNotice}
          <Button label={t('common.save')} onPress={() => write(save)} />
        </>
      }
    >
      <Text color="textSecondary">{t('careItems.past.hint', { name: pet.name })}</Text>
      {vaccines.map((vaccine) => {
        const { id } = vaccine;
        const title = itemTitle(vaccine, language);
        const lastGivenOn = ticks[id];
        return (
          <View key={id}>
            <ListRow
              role="checkbox"
              aria-checked={id in ticks}
              label={title}
              detail={formatDate(language, vaccine.dueAt)}
              trailing={<Icon name={id in ticks ? 'ticked' : 'unticked'} size={24} />}
              onPress={() => toggle(vaccine)}
            />
            {typeof lastGivenOn === 'string' && (
              <DateField
                label={t('careItems.past.lastGiven', { title })}
                mode="date"
                value={lastGivenOn}
                onChange={(date) => setTicks({ ...ticks, [id]: date })}
                error={formState.errors.ticks?.[id]?.message}
              />
            )}
          </View>
        );
      })}
      <ChoiceRow
        label={t('careItems.past.rest')}
        options={(['leave', 'skip'] as const).map((value) => ({
          value,
          label: t(`careItems.past.${value}`),
        }))}
        value={rest}
        onChange={setRest}
      />
    </Sheet>
  );
}
