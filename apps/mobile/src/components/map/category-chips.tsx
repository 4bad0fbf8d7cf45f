import type { MapLink } from '@petcare/domain/directory/map-link';
import { CATEGORIES } from '@petcare/domain/directory/provider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { SHADOW, SPACE } from '@/design/metrics';
import type { ChangeMapLink } from '@/hooks/use-map-link';

interface Props extends Pick<MapLink, 'categories' | 'giftId'> {
  onChange: ChangeMapLink;
}

export function CategoryChips({ categories, giftId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('map.categories')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {!!giftId && (
        <Chip
          selected
          role="button"
          icon="close"
          label={t('map.gift')}
          aria-label={t('map.removeGift')}
          onPress={() => onChange({ giftId: undefined })}
          style={styles.chip}
        />
      )}
      {CATEGORIES.map((category) => {
        const others = categories.filter((other) => other !== category);
        const selected = others.length < categories.length;
        return (
          <Chip
            key={category}
            icon={category}
            label={t(`places.categories.${category}`)}
            selected={selected}
            onPress={() => onChange({ categories: selected ? others : [...others, category] })}
            style={styles.chip}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  chip: { paddingHorizontal: SPACE.md, boxShadow: SHADOW.button },
});
