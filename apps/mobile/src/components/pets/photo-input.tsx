import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { SPACE } from '@/design/metrics';
import { keepPhoto } from '@/stores/care-store';
import { showToast } from '@/stores/toast-store';

import { PetPhoto } from './pet-summary';

interface Props {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function PhotoInput({ photoId, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  async function choose(): Promise<void> {
    // The system's picker needs no permission.
    const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (picked) onChange(await keepPhoto(picked.uri));
  }

  return (
    <View style={styles.row}>
      <PetPhoto pet={{ photoId }} size={72} />
      {/* Not awaited: a browser may never report that its file dialog was closed. */}
      <Button
        look="outline"
        icon="photo"
        label={t('pets.choosePhoto')}
        onPress={() => void choose().catch(() => showToast(t('pets.photoFailed')))}
      />
      {photoId && <Button look="text" label={t('pets.removePhoto')} onPress={() => onChange(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
});
