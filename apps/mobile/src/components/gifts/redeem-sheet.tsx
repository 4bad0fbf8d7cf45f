import type { Pin } from '@petcare/domain/directory/pin';
import type { Position } from '@petcare/domain/geo/position';
import type { Claim } from '@petcare/domain/gifts/claim';
import { isCloseEnoughToRedeem } from '@petcare/domain/gifts/gift-rules';
import { MAX_SEARCH_LENGTH } from '@petcare/domain/text/search-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSend } from '@/components/account/use-send';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/controls/icon';
import { ListRow } from '@/components/controls/list-row';
import { RetryNotice } from '@/components/controls/retry-notice';
import { SearchBox } from '@/components/controls/search-box';
import { Sheet } from '@/components/controls/sheet';
import { LoadingPanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { useConfirm } from '@/components/controls/use-confirm';
import { SPACE } from '@/design/metrics';
import { useLoader } from '@/hooks/use-loader';
import { useNow } from '@/hooks/use-now';
import { useOrigin } from '@/hooks/use-origin';
import { usePlaces } from '@/hooks/use-places';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { useLanguage } from '@/i18n/i18n';
import { describeDistance, describeLocality, dotted, placeName } from '@/i18n/place-words';
import { isRefusal } from '@/services/http-client';
import { tightPosition } from '@/services/location';
import { redeemClaim } from '@/stores/claim-store';

const ROWS_SHOWN = 6;

interface ChoiceProps {
  giftId: string;
  position: Position | undefined;
  chosen: Pin | undefined;
  onChoose: (pin: Pin | undefined) => void;
}

function PlaceChoice({ giftId, position, chosen, onChoose }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { lat, lng } = useOrigin(position).position;
  const [q, setQ] = useState('');
  const [typed, setTyped] = useTypedSearch(q, (text) => {
    setQ(text);
    // The chosen row may leave the list, and nobody should redeem at a place that they cannot see.
    onChoose(undefined);
  });
  const { pins, phase, failure, retry } = usePlaces({ lat, lng, radiusKm: 'any', at: now, giftId, q }, now);
  return (
    <>
      {(pins.length > ROWS_SHOWN || !!typed || !!q) && (
        <SearchBox
          label={t('places.search')}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {!!failure && <RetryNotice failure={failure} onRetry={retry} />}
      {pins.length === 0 && phase === 'loading' && <LoadingPanel />}
      {pins.length === 0 && phase === 'fresh' && <Text>{t(q ? 'places.noMatch' : 'gifts.noPlaces')}</Text>}
      <View role="radiogroup" aria-label={t('gifts.places')} style={styles.places}>
        {pins.slice(0, ROWS_SHOWN).map((pin) => (
          <ListRow
            key={pin.id}
            role="radio"
            aria-checked={pin.id === chosen?.id}
            label={placeName(language, pin)}
            detail={dotted(
              position && describeDistance(t, pin.distanceM),
              describeLocality(t, language, pin),
            )}
            trailing={<Icon name={pin.id === chosen?.id ? 'done' : 'unchosen'} size={24} />}
            onPress={() => onChoose(pin)}
          />
        ))}
      </View>
    </>
  );
}

/** Asks where a claim is being used. A place more than 1 km away, or no fix, needs a confirmation by hand. */
export function RedeemSheet({ claim, onClose }: { claim: Claim; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: position, loading: locating } = useLoader(claim.id, tightPosition);
  const [chosen, setChosen] = useState<Pin>();
  const { confirm, dialog } = useConfirm();
  const { send, sending, failureNotice, forgetFailure } = useSend();

  async function redeemByHand(place: Pin): Promise<void> {
    const confirmedByHand = await confirm({
      title: t('gifts.confirmTitle', { place: placeName(language, place) }),
      message: t(position ? 'gifts.confirmFar' : 'gifts.confirmUnlocated'),
      confirmLabel: t('gifts.confirmByHand'),
    });
    if (confirmedByHand) await redeemClaim(claim.id, { providerId: place.id, confirmedByHand });
  }

  async function redeem(place: Pin): Promise<void> {
    if (!isCloseEnoughToRedeem(position, place)) return redeemByHand(place);
    await redeemClaim(claim.id, { providerId: place.id, position }).catch((failure: unknown) => {
      // The server's position for the place may be newer than the saved one.
      if (isRefusal(failure, 'TOO_FAR')) return redeemByHand(place);
      throw failure;
    });
  }

  return (
    <Sheet
      title={t('gifts.whereTitle')}
      onClose={onClose}
      footer={
        <>
          {failureNotice}
          <Button
            label={t('gifts.redeemHere')}
            disabled={!chosen}
            busy={sending}
            onPress={() => chosen && send(() => redeem(chosen))}
          />
        </>
      }
    >
      <Text variant="secondary">{t('gifts.finalNote')}</Text>
      {locating ? (
        <LoadingPanel />
      ) : (
        <PlaceChoice
          giftId={claim.giftId}
          position={position}
          chosen={chosen}
          onChoose={(pin) => {
            setChosen(pin);
            forgetFailure();
          }}
        />
      )}
      {dialog}
    </Sheet>
  );
}

const styles = StyleSheet.create({ places: { gap: SPACE.md } });
