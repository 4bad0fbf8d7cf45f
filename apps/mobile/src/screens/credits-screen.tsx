import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '@/components/controls/card';
import { BackHeader } from '@/components/controls/headers';
import { Icon } from '@/components/controls/icon';
import { ListRow } from '@/components/controls/list-row';
import { Page } from '@/components/controls/page';
import { Text } from '@/components/controls/text';

const CREDITS = [
  ['places', '© OpenStreetMap contributors, ODbL 1.0', 'https://www.openstreetmap.org/copyright'],
  ['baseMap', '© Mapbox, © OpenStreetMap contributors', 'https://www.mapbox.com/about/maps'],
  ['districts', 'GeoNames, CC BY 4.0', 'https://www.geonames.org'],
  ['districtNames', 'thai-address-universal, ISC', 'https://www.npmjs.com/package/thai-address-universal'],
  ['outline', 'Natural Earth, public domain', 'https://www.naturalearthdata.com'],
  ['holidays', 'vacanza/holidays, MIT', 'https://github.com/vacanza/holidays'],
  ['font', 'Noto Sans Thai, SIL OFL 1.1', 'https://fonts.google.com/noto/specimen/Noto+Sans+Thai'],
  ['icons', 'Material Symbols, Apache 2.0', 'https://fonts.google.com/icons'],
] as const;

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={<BackHeader title={t('profile.credits')} parent="/profile" />}>
      <Text color="textSecondary">{t('profile.creditsIntro')}</Text>
      <Card>
        {CREDITS.map(([subject, credit, address]) => (
          <ListRow
            key={subject}
            role="link"
            label={t(`profile.creditFor.${subject}`)}
            detail={credit}
            trailing={<Icon name="external" color="textSecondary" />}
            onPress={() => Linking.openURL(address)}
          />
        ))}
      </Card>
    </Page>
  );
}
