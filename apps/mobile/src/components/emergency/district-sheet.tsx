import { suggestAreas } from '@petcare/domain/geo/area-search';
import type { Area } from '@petcare/domain/geo/areas';
import { MAX_SEARCH_LENGTH } from '@petcare/domain/text/search-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '@/components/controls/search-box';
import { Sheet } from '@/components/controls/sheet';
import { Text } from '@/components/controls/text';
import { AreaRow } from '@/components/places/area-row';

interface Props {
  onPick: (area: Area) => void;
  onClose: () => void;
}

/** Lets someone whose phone cannot find them say where they are. It needs no network. */
export function DistrictSheet({ onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const areas = suggestAreas(typed);
  return (
    <Sheet title={t('map.emergency.where')} onClose={onClose}>
      <SearchBox
        autoFocus
        label={t('map.emergency.district')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {areas.map((area) => (
        <AreaRow key={area.code} area={area} onPress={() => onPick(area)} />
      ))}
      {areas.length === 0 && <Text variant="secondary">{t('map.emergency.noDistrict')}</Text>}
    </Sheet>
  );
}
