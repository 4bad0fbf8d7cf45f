import type { Gift } from '@petcare/domain/gifts/gift';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { Card } from '@/components/controls/card';
import { Icon, IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';
import { withSignIn } from '@/navigation/with-sign-in';

import { endDate, giftTitle, speciesWords } from './gift-words';

export function GiftRow({ gift, claimed }: { gift: Gift; claimed: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = dotted(
    t('gifts.until', { date: endDate(language, gift) }),
    speciesWords(t, gift),
    gift.sample && t('places.sample'),
  );
  return (
    <Card onPress={() => withSignIn(() => router.push(`/gifts/${gift.id}`))} style={styles.row}>
      <IconDisc name="gift" />
      <View style={styles.words}>
        <Text variant="subheading">{giftTitle(language, gift)}</Text>
        <Text variant="secondary">{facts}</Text>
        {claimed && <Badge tone="brand" label={t('gifts.status.claimed')} />}
      </View>
      <Icon name="chevronRight" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: SPACE.xs },
});
