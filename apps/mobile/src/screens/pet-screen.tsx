import { weightHistory } from '@petcare/domain/care/pets';
import type { CareItem, Pet, WeightEntry } from '@petcare/domain/care/records';
import { pastVaccines } from '@petcare/domain/care/schedule';
import { timelineOf } from '@petcare/domain/care/timeline';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AbsentRecordPage } from '@/components/care/absent-record-page';
import { CareItemRow } from '@/components/care/care-item-row';
import { PastVaccinesSheet } from '@/components/care/past-vaccines-sheet';
import { PetProfile } from '@/components/care/pet-profile';
import { ScheduleFooter } from '@/components/care/schedule-footer';
import { Button } from '@/components/controls/button';
import { BackHeader, SectionTitle } from '@/components/controls/headers';
import { IconButton } from '@/components/controls/icon-button';
import { ListRow } from '@/components/controls/list-row';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { useCare } from '@/stores/care-store';

const SECTIONS = ['overdue', 'upcoming', 'finished'] as const;

type Row =
  | CareItem
  | WeightEntry
  | { kind: 'heading'; id: (typeof SECTIONS)[number] | 'weights' }
  | { kind: 'hint'; id: 'noItems' | 'noWeights' }
  | { kind: 'schedule'; id: 'schedule' };

function rowsOf(pet: Pet, items: CareItem[], weights: WeightEntry[], now: number): Row[] {
  const timeline = timelineOf(items, pet.id, now);
  const rows = SECTIONS.flatMap((id): Row[] =>
    timeline[id].length > 0 ? [{ kind: 'heading', id }, ...timeline[id]] : [],
  );
  if (rows.length === 0) rows.push({ kind: 'hint', id: 'noItems' });
  // Only dogs and cats have a standard schedule, but a pet whose species was changed may have one left to clear.
  const hasSchedule =
    pet.species !== 'other' ||
    [...timeline.overdue, ...timeline.upcoming].some(({ source }) => source === 'template');
  if (hasSchedule) rows.push({ kind: 'schedule', id: 'schedule' });
  rows.push({ kind: 'heading', id: 'weights' });
  const history = weightHistory(weights, pet.id);
  return rows.concat(history.length > 0 ? history : { kind: 'hint', id: 'noWeights' });
}

function PetRow({ row, pet }: { row: Row; pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (row.kind) {
    case 'item':
      return <CareItemRow item={row} />;
    case 'weight':
      return (
        <ListRow
          icon="weight"
          label={t('careItems.kg', { kg: row.kg })}
          detail={formatDate(language, row.date)}
        />
      );
    case 'heading':
      return <SectionTitle title={t(`careItems.${row.id}`)} />;
    case 'hint':
      return <Text variant="secondary">{t(`careItems.${row.id}`)}</Text>;
    case 'schedule':
      return <ScheduleFooter pet={pet} />;
  }
}

function PetPage({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const items = useCare((state) => state.items);
  const weights = useCare((state) => state.weights);
  const rows = useMemo(() => rowsOf(pet, items, weights, now), [pet, items, weights, now]);
  const vaccines = pastVaccines(items, pet.id, now);
  const [isChecking, setChecking] = useState(false);
  const edit = (
    <IconButton icon="edit" label={t('common.edit')} onPress={() => router.push(`/pets/${pet.id}/edit`)} />
  );
  return (
    <Page
      scroll={false}
      header={<BackHeader title={pet.name} parent="/home" trailing={edit} />}
      footer={
        <Button
          icon="add"
          label={t('careItems.add')}
          onPress={() => router.push(`/care-items/new?petId=${pet.id}`)}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item: row }) => (
          <View style={row.kind === 'heading' ? styles.heading : styles.row}>
            <PetRow row={row} pet={pet} />
          </View>
        )}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.top}>
            <PetProfile pet={pet} now={now} />
            {vaccines.length > 0 && (
              <Notice
                tone="warning"
                icon="vaccine"
                title={t('careItems.past.title')}
                message={t('careItems.past.banner')}
                onPress={() => setChecking(true)}
              />
            )}
          </View>
        }
      />
      {isChecking && <PastVaccinesSheet pet={pet} vaccines={vaccines} onClose={() => setChecking(false)} />}
    </Page>
  );
}

export default function PetScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = useCare(({ pets }) => pets.find((candidate) => candidate.id === id));
  return pet ? <PetPage pet={pet} /> : <AbsentRecordPage title={t('careItems.petTitle')} />;
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg },
  top: { gap: SPACE.md },
  heading: { paddingTop: SPACE.xl },
  row: { paddingTop: SPACE.md },
});
