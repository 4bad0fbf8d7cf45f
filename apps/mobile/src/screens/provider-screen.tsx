import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/controls/headers';
import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { ContactCard } from '@/components/place-detail/contact-card';
import { OpeningHoursCard } from '@/components/place-detail/opening-hours-card';
import { PlaceIdentity } from '@/components/place-detail/place-identity';
import { Provenance } from '@/components/place-detail/provenance';
import { ReportMistakeLink } from '@/components/corrections/report-links';
import { ProviderGifts } from '@/components/gifts/provider-gifts';
import { ConnectionNotice } from '@/components/places/connection-notice';
import { placePath } from '@/components/places/open-place';
import { PlaceActions } from '@/components/places/place-actions';
import { SPACE } from '@/design/metrics';
import { useNow } from '@/hooks/use-now';
import { usePlace } from '@/hooks/use-place';
import { useHolidays } from '@/hooks/use-places';
import { useLanguage } from '@/i18n/i18n';
import { placeName } from '@/i18n/place-words';
import { sharePage } from '@/services/hand-offs';
import { showToast } from '@/stores/toast-store';

export default function ProviderScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const clock = { now, at: now, holidayOn: useHolidays() };
  const { place, gone, ...renewal } = usePlace(String(useLocalSearchParams().id), now);

  if (!place)
    return (
      <Page header={<BackHeader title={t('places.detail.title')} />}>
        {gone ? (
          <StatePanel
            icon="search"
            title={t('places.detail.goneTitle')}
            message={t('places.detail.goneMessage')}
            action={{ label: t('common.goToMap'), onPress: () => router.dismissTo('/') }}
          />
        ) : renewal.failure && !renewal.retrying ? (
          <FailurePanel failure={renewal.failure} onRetry={renewal.retry} />
        ) : (
          <LoadingPanel />
        )}
      </Page>
    );

  const { pin, details } = place;
  const name = placeName(language, pin);

  // The link names the place and nothing else: the map's own address can hold where the user was looking.
  const share = (): Promise<unknown> =>
    sharePage(name, placePath(pin.id)).then(
      (outcome) => outcome === 'copied' && showToast(t('places.linkCopied')),
      () => showToast(t('places.shareFailed')),
    );

  return (
    <Page
      header={
        <BackHeader
          title={t('places.detail.title')}
          trailing={<IconButton icon="share" label={t('places.share')} onPress={share} />}
        />
      }
      footer={<PlaceActions pin={pin} />}
    >
      <View style={styles.sections}>
        {pin.sample && (
          <Notice tone="warning" title={t('places.sampleTitle')} message={t('places.sampleMessage')} />
        )}
        <ConnectionNotice renewal={renewal} shown={[pin]} />
        <PlaceIdentity pin={pin} clock={clock} />
        <ContactCard place={place} />
        <OpeningHoursCard timetable={pin.timetable} hoursText={details?.hoursText} clock={clock} />
      </View>
      <ProviderGifts providerId={pin.id} />
      {details && <Provenance {...details} />}
      <ReportMistakeLink providerId={pin.id} />
    </Page>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.md } });
