import { RADII_KM } from '@petcare/domain/directory/query';
import {
  bangkokDay,
  bangkokMinute,
  DAY_MINUTES,
  instantOfMinute,
  timeOfMinutes,
  weekdayOfDay,
} from '@petcare/domain/hours/bangkok-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ChoiceRow } from '@/components/controls/choice-row';
import { Field } from '@/components/controls/field';
import { Sheet } from '@/components/controls/sheet';
import { MIN_TOUCH, RADIUS, SPACE } from '@/design/metrics';
import type { ChangeMapLink } from '@/hooks/use-map-link';
import type { MapSearch } from '@/hooks/use-map-search';
import { formatBangkokDate, formatWeekday } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';

const DAYS_OFFERED = 14;
const HOUR = 60;

const steps = (count: number, first: number, step: number): number[] =>
  Array.from({ length: count }, (_, index) => first + index * step);

interface PickerProps {
  /** In Bangkok minutes. */
  value: number;
  now: number;
  onChange: (value: number) => void;
}

/** A day, hour and half hour on Bangkok's clock. The platforms' own pickers show the device's zone. */
function MomentPicker({ value, now, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const earliest = (Math.floor(bangkokMinute(now) / 30) + 1) * 30;
  const midnight = value - (value % DAY_MINUTES);
  const hour = value - (value % HOUR);

  const choices = (starts: number[], length: number, labelOf: (start: number) => string): ReactElement[] =>
    starts
      .filter((start) => start + length > earliest)
      .map((start) => (
        <Chip
          key={start}
          role="radio"
          label={labelOf(start)}
          selected={value >= start && value < start + length}
          onPress={() => onChange(Math.max(earliest, start + (value % length)))}
          style={styles.choice}
        />
      ));

  function dayLabel(start: number): string {
    const day = start / DAY_MINUTES;
    if (day === bangkokDay(now)) return t('map.scope.today');
    const date = formatBangkokDate(language, instantOfMinute(start), 'dayMonth');
    return `${formatWeekday(language, weekdayOfDay(day), 'short')} ${date}`;
  }

  const timeLabel = (start: number): string => timeOfMinutes(start % DAY_MINUTES);

  return (
    <>
      <Field label={t('map.scope.day')}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('map.scope.day')}
          contentContainerStyle={styles.row}
        >
          {choices(steps(DAYS_OFFERED, bangkokDay(now) * DAY_MINUTES, DAY_MINUTES), DAY_MINUTES, dayLabel)}
        </ScrollView>
      </Field>
      <Field label={t('map.scope.hour')}>
        <View role="radiogroup" aria-label={t('map.scope.hour')} style={[styles.row, styles.grid]}>
          {choices(steps(24, midnight, HOUR), HOUR, (start) => timeLabel(start).slice(0, 2))}
        </View>
      </Field>
      <Field label={t('map.scope.minute')}>
        <View role="radiogroup" aria-label={t('map.scope.minute')} style={[styles.row, styles.grid]}>
          {choices(steps(2, hour, 30), 30, timeLabel)}
        </View>
      </Field>
    </>
  );
}

interface Props {
  search: MapSearch;
  onChange: ChangeMapLink;
  onClose: () => void;
}

/** The radius, and "Open at…". */
export function ScopeSheet({ search: { link, clock, countrywide }, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(link.radiusKm);
  const [minute, setMinute] = useState(clock.at === clock.now ? undefined : bangkokMinute(clock.at));
  const nextHour = (Math.floor(bangkokMinute(clock.now) / HOUR) + 1) * HOUR;

  function apply(): void {
    onChange({ radiusKm, open: minute === undefined ? link.open && 'now' : instantOfMinute(minute) });
    onClose();
  }

  return (
    <Sheet
      title={t('map.scope.title')}
      onClose={onClose}
      footer={<Button label={t('map.scope.apply')} onPress={apply} />}
    >
      <Field label={t('map.scope.distance')} hint={countrywide ? t('map.scope.ignored') : undefined}>
        <View role="radiogroup" aria-label={t('map.scope.distance')} style={[styles.row, styles.grid]}>
          {RADII_KM.map((distance) => (
            <Chip
              key={distance}
              role="radio"
              label={t('places.kilometres', { distance })}
              selected={distance === radiusKm}
              onPress={() => setRadiusKm(distance)}
              style={[styles.choice, styles.wide]}
            />
          ))}
        </View>
      </Field>
      <ChoiceRow
        label={t('map.scope.time')}
        options={[
          { value: 'now', label: t('map.scope.now') },
          { value: 'later', label: t('map.scope.openAt') },
        ]}
        value={minute === undefined ? 'now' : 'later'}
        onChange={(when) => setMinute(when === 'now' ? undefined : (minute ?? nextHour))}
      />
      {minute !== undefined && <MomentPicker value={minute} now={clock.now} onChange={setMinute} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  grid: { flexWrap: 'wrap' },
  wide: { flexGrow: 1 },
  choice: {
    minWidth: MIN_TOUCH + SPACE.xs,
    gap: 0,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
