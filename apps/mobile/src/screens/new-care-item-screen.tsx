import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecordPage } from '@/components/care/absent-record-page';
import { ItemEditor } from '@/components/care/item-editor';
import { useCare } from '@/stores/care-store';

export default function NewCareItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { petId } = useLocalSearchParams<{ petId: string }>();
  const pet = useCare(({ pets }) => pets.find(({ id }) => id === petId));
  return pet ? <ItemEditor pet={pet} /> : <AbsentRecordPage title={t('careItems.add')} />;
}
