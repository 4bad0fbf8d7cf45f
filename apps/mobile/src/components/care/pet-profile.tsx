import type { Pet } from '@petcare/domain/care/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { PetPhoto, usePetWords } from '@/components/pets/pet-summary';
import { SPACE } from '@/design/metrics';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';

export function PetProfile({ pet, now }: { pet: Pet; now: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = usePetWords();
  const kind = [words.species(pet), pet.breed, pet.sex !== 'unknown' && t(`careItems.sexes.${pet.sex}`)];
  const facts = [
    !pet.birthEstimated && t('careItems.born', { date: formatDate(language, pet.birthDate) }),
    pet.weightKg !== null && t('careItems.kg', { kg: pet.weightKg }),
  ].filter(Boolean);
  return (
    <Card>
      <View style={styles.row}>
        <PetPhoto pet={pet} size={80} />
        <View style={styles.words}>
          <Text variant="subheading">{words.age(pet, now)}</Text>
          <Text variant="secondary">{kind.filter(Boolean).join(' · ')}</Text>
          {facts.length > 0 && <Text variant="secondary">{facts.join(' · ')}</Text>}
        </View>
      </View>
      {!!pet.notes && <Text>{pet.notes}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  words: { flex: 1 },
});
