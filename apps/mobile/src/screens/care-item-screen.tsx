import { isOpen } from '@petcare/domain/care/timeline';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecordPage } from '@/components/care/absent-record-page';
import { FinishedItem } from '@/components/care/finished-item';
import { ItemEditor } from '@/components/care/item-editor';
import { useCare } from '@/stores/care-store';

export default function CareItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useCare(({ items }) => items.find((candidate) => candidate.id === id));
  const pet = useCare(({ pets }) => pets.find((candidate) => candidate.id === item?.petId));
  if (!item || !pet) return <AbsentRecordPage title={t('careItems.itemTitle')} />;
  return isOpen(item) ? (
    <ItemEditor key={id} pet={pet} item={item} />
  ) : (
    <FinishedItem pet={pet} item={item} />
  );
}
