import type { Pet } from '@petcare/domain/care/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/controls/card';
import { Icon } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';

import { PetPhoto, usePetWords } from './pet-summary';

export function PetCard({ pet, now }: { pet: Pet; now: number }): ReactElement {
  const words = usePetWords();
  const facts = `${words.species(pet)} · ${words.age(pet, now)}`;
  return (
    <Card
      style={styles.card}
      aria-label={`${pet.name}, ${facts}`}
      onPress={() => router.push(`/pets/${pet.id}`)}
    >
      <PetPhoto pet={pet} size={56} />
      <View style={styles.words}>
        <Text variant="subheading">{pet.name}</Text>
        <Text variant="secondary">{facts}</Text>
      </View>
      <Icon name="chevronRight" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginTop: SPACE.md },
  words: { flex: 1 },
});
