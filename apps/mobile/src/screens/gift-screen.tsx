import type { Claim } from '@petcare/domain/gifts/claim';
import type { Gift } from '@petcare/domain/gifts/gift';
import { inLanguage } from '@petcare/domain/language';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSend } from '@/components/account/use-send';
import { Badge } from '@/components/controls/badge';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { ChoiceRow } from '@/components/controls/choice-row';
import { BackHeader, SectionTitle } from '@/components/controls/headers';
import { IconDisc } from '@/components/controls/icon';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { FailurePanel, LoadingPanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { ClaimCard } from '@/components/gifts/claim-card';
import { GiftPlaces } from '@/components/gifts/gift-places';
import { endDate, giftTitle, speciesWords } from '@/components/gifts/gift-words';
import { GiftsSignedIn } from '@/components/gifts/gifts-signed-in';
import { SPACE } from '@/design/metrics';
import { useClaims } from '@/hooks/use-claims';
import { useLoader } from '@/hooks/use-loader';
import { useOnline } from '@/hooks/use-online';
import { useLanguage } from '@/i18n/i18n';
import { fetchGift } from '@/services/gift-api';
import { useCare } from '@/stores/care-store';
import { claimGift } from '@/stores/claim-store';
import { useSession } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';

function Summary({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = [
    speciesWords(t, gift),
    t('gifts.limit', { total: gift.perUserLimit }),
    gift.stock !== null && t('gifts.left', { total: gift.stock }),
  ];
  return (
    <Card raised>
      <View style={styles.identity}>
        <IconDisc name="gift" size={64} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {giftTitle(language, gift)}
          </Text>
          <Text variant="secondary">{t('gifts.until', { date: endDate(language, gift) })}</Text>
        </View>
      </View>
      <View style={styles.facts}>{facts.map((fact) => !!fact && <Badge key={fact} label={fact} />)}</View>
    </Card>
  );
}

function TermsAndClaims({ gift, claims }: { gift: Gift; claims: Claim[] }): ReactElement {
  const { t } = useTranslation();
  const terms = inLanguage(useLanguage(), gift.termsTh, gift.termsEn);
  return (
    <>
      {claims.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title={t('gifts.mine')} />
          {claims.map((claim) => (
            <ClaimCard key={claim.id} claim={claim} />
          ))}
        </View>
      )}
      {!!terms && (
        <View style={styles.section}>
          <SectionTitle title={t('gifts.terms')} />
          <Text selectable>{terms}</Text>
        </View>
      )}
    </>
  );
}

export default function GiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useOnline();
  const isSignedIn = useSession(({ user }) => !!user);
  const { data: gift, failure, reload } = useLoader(id, (signal) => fetchGift(id, signal));
  const { claims = [] } = useClaims();
  const { send, sending, failureNotice } = useSend();
  const [chosenPetId, setChosenPetId] = useState<string>();
  const fittingPets = useCare(({ pets }) => pets).filter(({ species }) => gift?.species.includes(species));
  const pet = fittingPets.find((other) => other.id === chosenPetId) ?? fittingPets[0];

  async function claim(giftId: string): Promise<void> {
    await claimGift(giftId, pet?.id).finally(reload);
    showToast(t('gifts.claimedToast'));
  }

  // Claim stays live when it would be refused, so that the server can say why.
  const footer = isSignedIn && gift && gift.providerIds.length > 0 && (
    <>
      {online ? (
        failureNotice
      ) : (
        <Notice tone="warning" icon="offline" title={t('gifts.claimNeedsConnection')} />
      )}
      <Button label={t('gifts.claim')} busy={sending} onPress={() => send(() => claim(gift.id))} />
    </>
  );
  return (
    <Page header={<BackHeader title={t('gifts.gift')} parent="/gifts" />} footer={footer}>
      <GiftsSignedIn>
        {!gift && (failure ? <FailurePanel failure={failure} onRetry={reload} /> : <LoadingPanel />)}
        {gift && (
          <>
            {gift.sample && <Notice tone="warning" title={t('gifts.sampleNote')} />}
            <Summary gift={gift} />
            {fittingPets.length > 1 && (
              <ChoiceRow
                label={t('gifts.whichPet')}
                options={fittingPets.map(({ id: value, name }) => ({ value, label: name }))}
                value={pet?.id}
                onChange={setChosenPetId}
              />
            )}
            <TermsAndClaims gift={gift} claims={claims.filter(({ giftId }) => giftId === gift.id)} />
            <GiftPlaces gift={gift} />
          </>
        )}
      </GiftsSignedIn>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1, gap: SPACE.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  section: { gap: SPACE.md },
});
