import { type Area, areaName } from '@petcare/domain/geo/areas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/list-row';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';

/** A suggested district or province, named in both languages since either may have been typed. */
export function AreaRow({ area, onPress }: { area: Area; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ListRow
      icon="place"
      label={areaName(area, language)}
      detail={dotted(
        areaName(area, language === 'th' ? 'en' : 'th'),
        area.province ? areaName(area.province, language) : t('map.province'),
      )}
      trailing={null}
      onPress={onPress}
    />
  );
}
