import type { Claim, ClaimStatus } from '@petcare/domain/gifts/claim';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import type { Tone } from '@/design/colors';
import { SPACE } from '@/design/metrics';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';

import { claimWords, giftTitle } from './gift-words';

const STATUS_TONES: Record<ClaimStatus, Tone> = { claimed: 'brand', redeemed: 'success', expired: 'neutral' };

export function ClaimCard({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = giftTitle(language, claim.gift);
  const tone = STATUS_TONES[claim.status];
  return (
    <Card testID="claim">
      <View style={styles.row}>
        <IconDisc name="ticket" tone={tone} />
        <View style={styles.words}>
          <Text variant="subheading">{title}</Text>
          <Text variant="secondary">
            {dotted(claimWords(t, language, claim), claim.gift.sample && t('places.sample'))}
          </Text>
          <Badge tone={tone} label={t(`gifts.status.${claim.status}`)} />
        </View>
      </View>
      {claim.status !== 'redeemed' && (
        <Button
          look="tinted"
          label={t('gifts.showCode')}
          aria-label={t('gifts.showCodeOf', { title })}
          disabled={claim.status === 'expired'}
          onPress={() => router.push(`/claims/${claim.id}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
});
