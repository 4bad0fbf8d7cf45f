import { statusAt } from '@petcare/domain/hours/status';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/icon';
import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { describeOrigin } from '@/components/places/describe-origin';
import { SPACE } from '@/design/metrics';
import type { ChangeMapLink } from '@/hooks/use-map-link';
import type { MapSearch } from '@/hooks/use-map-search';
import { describeMoment } from '@/i18n/describe-status';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';

import { ScopeSheet } from './scope-sheet';

/** Says that there is nothing only once the server has. */
function describeResults(t: TFunction, { link, clock, results, toCheck, toCheckCut }: MapSearch): string {
  const { pins, phase, beyond, cut } = results;
  const unknown =
    toCheck.length > 0 && t('map.summary.toCheck', { total: `${toCheck.length}${toCheckCut ? '+' : ''}` });
  if (phase === 'loading' && (beyond || pins.length === 0)) return t('map.summary.loading');
  if (beyond) {
    const confirmed = link.open ? 'beyondOpen' : 'beyond';
    const radius = t('places.kilometres', { distance: link.radiusKm });
    return dotted(t(`map.summary.${phase === 'fresh' ? confirmed : 'beyondSaved'}`, { radius }), unknown);
  }
  if (pins.length === 0) {
    if (phase !== 'fresh') return t('map.nothingSaved');
    return dotted(t(link.open ? 'map.summary.noneOpen' : 'map.summary.none'), unknown);
  }
  const total = pins.length;
  const counted = t(`map.summary.${cut ? 'cut' : total === 1 ? 'one' : 'many'}`, { total });
  if (link.open) return dotted(counted, unknown);
  const open = pins.filter((pin) => statusAt(pin.timetable, clock.at, clock.holidayOn).state === 'open');
  // Where no hours are known, "0 open" would count them as closed.
  return dotted(counted, open.length > 0 && t('map.summary.open', { total: open.length }));
}

interface Props {
  search: MapSearch;
  onChange: ChangeMapLink;
}

/** How many places were found and from where, beside the way to change the distance and time. */
export function SearchSummary({ search, onChange }: Props): ReactElement {
  const { link, origin, clock, countrywide, results } = search;
  const { t } = useTranslation();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const scope = dotted(
    countrywide ? t('map.scope.anywhere') : t('places.kilometres', { distance: link.radiusKm }),
    clock.at === clock.now ? t('map.scope.now') : describeMoment(language, clock.at, clock.now),
  );
  return (
    <View>
      <View style={styles.row}>
        <Text role="status" aria-live="polite" variant="bodyStrong" style={styles.count}>
          {describeResults(t, search)}
        </Text>
        <Tappable
          aria-label={`${t('map.scope.title')}: ${scope}`}
          onPress={() => setChoosing(true)}
          style={styles.scope}
        >
          <Text variant="label" color="brand" style={styles.scopeLabel}>
            {scope}
          </Text>
          <Icon name="chevronDown" />
        </Tappable>
      </View>
      <Text variant="secondary" style={styles.origin}>
        {dotted(
          results.beyond && results.phase !== 'loading' && t('map.summary.further'),
          describeOrigin(t, language, origin),
        )}
      </Text>
      {choosing && <ScopeSheet search={search} onChange={onChange} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  count: { flexGrow: 1, flexBasis: 110, paddingVertical: SPACE.md },
  scope: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  scopeLabel: { flexShrink: 1 },
  // Closes the room that the button's touch target leaves under the first line.
  origin: { marginTop: -SPACE.md, pointerEvents: 'none' },
});
