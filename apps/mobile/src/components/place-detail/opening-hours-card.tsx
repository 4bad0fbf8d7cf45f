import {
  bangkokDay,
  dateOfDay,
  DAY_MINUTES,
  timeOfMinutes,
  weekdayOfDay,
} from '@petcare/domain/hours/bangkok-clock';
import { spansOnDay } from '@petcare/domain/hours/status';
import { type Span, type Timetable, usualSpans } from '@petcare/domain/hours/timetable';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/controls/card';
import { Text } from '@/components/controls/text';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import type { StatusClock } from '@/i18n/describe-status';
import { formatDate, formatWeekday } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { dotted } from '@/i18n/place-words';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function describeSpans(t: TFunction, spans: Span[] | undefined): string {
  if (!spans) return t('places.status.unknown');
  if (spans.length === 0) return t('places.detail.closedAllDay');
  if (spans.some(([opens, closes]) => opens === 0 && closes === DAY_MINUTES))
    return t('places.detail.allDay');
  return spans.map((span) => span.map(timeOfMinutes).join('–')).join('\n');
}

function DayRow({ day, hours, isToday }: { day: string; hours: string; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const look = isToday ? ({ variant: 'bodyStrong', color: 'brand' } as const) : {};
  return (
    <View
      accessible
      testID={isToday ? 'hours-today' : 'hours-day'}
      style={[styles.day, isToday && { backgroundColor: palette.brandTint }]}
    >
      <Text {...look} style={styles.dayName}>
        {dotted(day, isToday && t('places.detail.today'))}
      </Text>
      <Text {...look} style={styles.hours}>
        {hours}
      </Text>
    </View>
  );
}

interface Props {
  timetable: Timetable;
  /** The hours as they were written, when they could not be understood. */
  hoursText: string | undefined;
  clock: StatusClock;
}

/** The week, in which today shows what holds today, then the dated exceptions to come. */
export function OpeningHoursCard({ timetable, hoursText, clock }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = bangkokDay(clock.now);
  const hasWeek = !!usualSpans(timetable, 0);
  const exceptions = Object.entries(timetable.special ?? {})
    .map(([day, spans]) => ({ day: Number(day), spans }))
    .filter(({ day }) => day >= today);
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="subheading" style={styles.line}>
        {t('places.detail.hours')}
      </Text>
      {hasWeek ? (
        MONDAY_FIRST.map((weekday) => {
          const isToday = weekday === weekdayOfDay(today);
          const spans = isToday
            ? spansOnDay(timetable, today, clock.holidayOn)
            : usualSpans(timetable, weekday);
          return (
            <DayRow
              key={weekday}
              day={formatWeekday(language, weekday)}
              hours={describeSpans(t, spans)}
              isToday={isToday}
            />
          );
        })
      ) : (
        <Text color="textSecondary" style={styles.line}>
          {hoursText ? t('places.detail.hoursAsWritten') : t('places.detail.noHours')}
        </Text>
      )}
      {!hasWeek && !!hoursText && <Text style={styles.line}>{hoursText}</Text>}
      {timetable.closedOnHolidays && <Text style={styles.line}>{t('places.status.holidayClosure')}</Text>}
      {exceptions.length > 0 && (
        <Text role="heading" aria-level={3} variant="bodyStrong" style={styles.line}>
          {t('places.detail.specialHours')}
        </Text>
      )}
      {exceptions.map(({ day, spans }) => (
        <DayRow
          key={day}
          day={formatDate(language, dateOfDay(day), 'weekdayDate')}
          hours={describeSpans(t, spans)}
          isToday={day === today}
        />
      ))}
      {hasWeek && (
        <Text variant="secondary" style={styles.line}>
          {t('places.detail.thaiTime')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  line: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  dayName: { flexShrink: 1 },
  hours: { flexGrow: 1, textAlign: 'right' },
});
