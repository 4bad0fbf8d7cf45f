import { ageOf } from '@petcare/domain/care/age';
import type { Pet } from '@petcare/domain/care/records';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/controls/icon';
import { usePetPhoto } from '@/hooks/use-pet-photo';

export function PetPhoto({ pet, size }: { pet: Pick<Pet, 'photoId'>; size: number }): ReactElement {
  const uri = usePetPhoto(pet.photoId);
  if (!uri) return <IconDisc name="pet" size={size} />;
  return (
    <Image
      source={{ uri }}
      recyclingKey={pet.photoId}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

interface PetWords {
  age: (pet: Pet, now: number) => string;
  species: (pet: Pet) => string;
}

export function usePetWords(): PetWords {
  const { t } = useTranslation();
  return {
    age: (pet, now) => {
      const { years, months, weeks } = ageOf(pet.birthDate, now);
      const parts = [
        years > 0 && t('pets.years', { total: years }),
        months > 0 && t('pets.months', { total: months }),
      ];
      const age = parts.filter(Boolean).join(' ') || t('pets.weeks', { total: weeks });
      return pet.birthEstimated ? t('pets.about', { age }) : age;
    },
    species: (pet) => t(`pets.speciesNames.${pet.species}`),
  };
}
