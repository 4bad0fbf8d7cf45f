import type { Claim } from '@petcare/domain/gifts/claim';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { BackHeader } from '@/components/controls/headers';
import { IconDisc } from '@/components/controls/icon';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { claimWords, giftTitle } from '@/components/gifts/gift-words';
import { GiftsSignedIn } from '@/components/gifts/gifts-signed-in';
import { RedeemSheet } from '@/components/gifts/redeem-sheet';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useClaims } from '@/hooks/use-claims';
import { useOnline } from '@/hooks/use-online';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';
import { refreshClaims } from '@/stores/claim-store';

function Code({ code }: { code: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.code, { backgroundColor: palette.brandTint }]}>
      <Text
        testID="claim-code"
        aria-label={[...code].join(' ')}
        variant="hero"
        color="brand"
        centered
        selectable
      >
        {code}
      </Text>
    </View>
  );
}

/** A used or expired code is not shown, so that staff cannot take it for a good one. */
function Voucher({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isRedeemed = claim.status === 'redeemed';
  return (
    <>
      {claim.gift.sample && <Notice tone="warning" title={t('gifts.sampleNote')} />}
      <Card raised style={styles.voucher}>
        <Text role="heading" aria-level={2} variant="heading" centered>
          {giftTitle(language, claim.gift)}
        </Text>
        {claim.status === 'claimed' ? (
          <>
            <Code code={claim.code} />
            <Text centered>{t('gifts.codeHint')}</Text>
          </>
        ) : (
          <>
            <IconDisc
              name={isRedeemed ? 'done' : 'clock'}
              size={64}
              tone={isRedeemed ? 'success' : 'neutral'}
            />
            <Text
              aria-live="polite"
              variant="title"
              color={isRedeemed ? 'success' : 'textSecondary'}
              centered
            >
              {t(`gifts.status.${claim.status}`)}
            </Text>
          </>
        )}
        <Text variant="secondary" centered>
          {dotted(claimWords(t, language, claim), claim.confirmedByHand && t('gifts.byHand'))}
        </Text>
      </Card>
      <Button
        look="text"
        label={t('gifts.termsAndPlaces')}
        onPress={() => router.navigate(`/gifts/${claim.giftId}`)}
      />
    </>
  );
}

export default function ClaimScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useOnline();
  const { claims, failure } = useClaims();
  const [redeeming, setRedeeming] = useState(false);
  const claim = claims?.find((other) => other.id === id);
  const isUsable = claim?.status === 'claimed';

  function body(): ReactElement {
    if (claim) return <Voucher claim={claim} />;
    if (failure) return <FailurePanel failure={failure} onRetry={refreshClaims} />;
    return claims ? <StatePanel icon="ticket" title={t('refusals.NOT_FOUND')} /> : <LoadingPanel />;
  }

  return (
    <Page
      header={<BackHeader title={t('gifts.codeTitle')} parent="/gifts?list=mine" />}
      footer={
        isUsable && (
          <>
            {!online && <Notice tone="warning" icon="offline" title={t('gifts.redeemNeedsConnection')} />}
            <Button label={t('gifts.markRedeemed')} onPress={() => setRedeeming(true)} />
          </>
        )
      }
    >
      <GiftsSignedIn>{body()}</GiftsSignedIn>
      {isUsable && redeeming && <RedeemSheet claim={claim} onClose={() => setRedeeming(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  voucher: { alignItems: 'center', paddingVertical: SPACE.xl, gap: SPACE.lg },
  code: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.sm,
  },
});
