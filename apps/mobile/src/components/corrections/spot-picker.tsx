import { isInThailand } from '@petcare/domain/geo/in-thailand';
import type { Position } from '@petcare/domain/geo/position';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { BackHeader } from '@/components/controls/headers';
import { Icon } from '@/components/controls/icon';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { StatePanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { MapCanvas } from '@/components/map-canvas/map-canvas';
import { MIN_TOUCH } from '@/design/metrics';
import { tightPosition } from '@/services/location';

const NO_PINS: never[] = [];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const OPENING_RADIUS_KM = 1;
const ignore = (): void => undefined;

/** Asks where a place is: under a pin in the middle of the map, or where the owner is standing. */
export function SpotPicker({
  start,
  onPick,
}: {
  start: Position;
  onPick: (spot: Position) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [camera] = useState({ center: start, radiusKm: OPENING_RADIUS_KM });
  const [middle, setMiddle] = useState(start);
  const [hasMap, setHasMap] = useState(true);
  const [problem, setProblem] = useState<'noFix' | 'outsideThailand'>();

  function pick(spot: Position | undefined): void {
    if (spot && isInThailand(spot)) onPick({ lat: spot.lat, lng: spot.lng });
    else setProblem(spot ? 'outsideThailand' : 'noFix');
  }

  const footer = (
    <>
      {problem && <Notice tone="error" title={t(`reports.${problem}`)} />}
      {hasMap && !problem && <Text variant="secondary">{t('reports.moveMap')}</Text>}
      {hasMap && <Button label={t('reports.useSpot')} onPress={() => pick(middle)} />}
      <Button
        look={hasMap ? 'tinted' : 'filled'}
        icon="locate"
        label={t('reports.hereNow')}
        onPress={() => tightPosition().then(pick)}
      />
    </>
  );
  return (
    <Page scroll={!hasMap} header={<BackHeader title={t('reports.missingTitle')} />} footer={footer}>
      {hasMap ? (
        <>
          <MapCanvas
            pins={NO_PINS}
            origin={camera.center}
            camera={camera}
            padding={NO_PADDING}
            onPan={setMiddle}
            onPressPins={ignore}
            onPressMap={ignore}
            onUnavailable={() => setHasMap(false)}
          />
          <View style={styles.pin}>
            <Icon name="place" size={MIN_TOUCH} color="error" />
          </View>
        </>
      ) : (
        <StatePanel icon="map" title={t('reports.noMapTitle')} message={t('reports.noMapMessage')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Its tip, not its middle, marks the spot.
  pin: { position: 'absolute', bottom: '50%', alignSelf: 'center', pointerEvents: 'none' },
});
