import { emergencyQuery } from '@petcare/domain/directory/query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/controls/headers';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { DistrictSheet } from '@/components/emergency/district-sheet';
import { HospitalGroup } from '@/components/emergency/hospital-group';
import { ConnectionNotice } from '@/components/places/connection-notice';
import { describeOrigin } from '@/components/places/describe-origin';
import { SPACE } from '@/design/metrics';
import { useMapLink } from '@/hooks/use-map-link';
import { useNow } from '@/hooks/use-now';
import { useLocating, useOrigin } from '@/hooks/use-origin';
import { useHolidays, usePlaces } from '@/hooks/use-places';
import { useLanguage } from '@/i18n/i18n';
import { describeDistance } from '@/i18n/place-words';
import { useWhereabouts } from '@/stores/whereabouts-store';

// Hours are often unknown outside the cities, where a call next door can beat a long drive.
const WORTH_A_CALL_M = 10_000;

export default function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const clock = { now, at: now, holidayOn: useHolidays() };
  useLocating('once');
  const [{ around }, changeLink] = useMapLink();
  const [asking, setAsking] = useState(false);
  // The pet is where the user is, wherever the map was looking.
  const isFound = useWhereabouts(({ state }) => state === 'found');
  const origin = useOrigin(isFound ? undefined : around);

  const open = usePlaces(emergencyQuery(origin.position, 'open', now), now);
  const unknown = usePlaces(emergencyQuery(origin.position, 'unknown', now), now);
  const all = [...open.pins, ...unknown.pins];
  const [nearestOpen] = open.pins;
  const [nearestUnknown] = unknown.pins;
  const isNoneOpen = !nearestOpen && open.phase === 'fresh';
  const from = describeOrigin(t, language, origin);

  return (
    <Page header={<BackHeader title={t('map.emergency.title')} subtitle={isFound ? from : undefined} />}>
      <View style={styles.notices}>
        {all.some((pin) => pin.sample) && (
          <Notice
            tone="warning"
            title={t('map.emergency.samplesTitle')}
            message={t('map.emergency.samplesMessage')}
          />
        )}
        <Notice icon="call" title={t('map.emergency.callFirst')} message={t('map.emergency.callFirstWhy')} />
        {!isFound && (
          <Notice
            tone="warning"
            icon="locationOff"
            title={from}
            message={t('map.emergency.sayWhere')}
            onPress={() => setAsking(true)}
          />
        )}
        <ConnectionNotice renewal={open.phase === 'fresh' ? unknown : open} shown={all} />
        {nearestOpen &&
          nearestUnknown &&
          nearestOpen.distanceM - nearestUnknown.distanceM > WORTH_A_CALL_M && (
            <Notice
              icon="help"
              title={t('map.emergency.nearerUnknown', {
                distance: describeDistance(t, nearestUnknown.distanceM),
              })}
            />
          )}
      </View>
      {!nearestOpen && open.phase === 'loading' && <LoadingPanel />}
      <HospitalGroup title={t('map.emergency.open')} pins={open.pins} clock={clock} />
      {isNoneOpen && nearestUnknown && (
        <Notice tone="warning" icon="clock" title={t('map.emergency.noneOpen')} />
      )}
      <HospitalGroup title={t('places.callToCheck')} pins={unknown.pins} clock={clock} />
      {all.length === 0 && open.phase !== 'loading' && (
        <StatePanel
          icon="hospital"
          title={t(isNoneOpen ? 'map.emergency.noneOpen' : 'map.nothingSaved')}
          message={t('map.emergency.emptyHint')}
          action={{
            label: t('map.emergency.seeHospitals'),
            onPress: () => router.dismissTo('/?categories=hospital,emergency&list=1'),
          }}
        />
      )}
      {asking && (
        <DistrictSheet
          onPick={(area) => {
            setAsking(false);
            changeLink({ around: area });
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.sm } });
