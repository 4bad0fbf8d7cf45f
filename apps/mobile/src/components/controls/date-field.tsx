import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { CARE_TIME, localDate, localInstant, localTime } from '@petcare/domain/care/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { MIN_TOUCH, RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';

import type { DateFieldProps } from './date-field-props';
import { Field } from './field';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export function DateField({ label, mode, value, onChange, error }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const today = localDate(useNow());
  const [isWheelOpen, setWheelOpen] = useState(false);
  const isDate = mode === 'date';
  const instant = isDate ? localInstant(value || today, CARE_TIME) : localInstant(today, value || CARE_TIME);
  const shown = value ? formatDate(language, instant, mode) : t('common.choose');
  const choose = (chosen: number): void => onChange(isDate ? localDate(chosen) : localTime(chosen));
  const picker = {
    mode,
    value: new Date(instant),
    onValueChange: (_event: unknown, chosen: Date) => choose(chosen.getTime()),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // The wheel reports nothing until it is turned.
    if (!value) choose(instant);
    setWheelOpen(!isWheelOpen);
  }

  return (
    <Field label={label} error={error}>
      <Tappable
        aria-label={`${label}, ${shown}`}
        onPress={open}
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: palette[error ? 'error' : 'inputBorder'] },
        ]}
      >
        <Icon name={isDate ? 'calendar' : 'clock'} />
        <Text color={value ? 'text' : 'textSecondary'}>{shown}</Text>
      </Tappable>
      {isWheelOpen && (
        <DateTimePicker {...picker} display="spinner" locale={language === 'th' ? 'th-TH' : 'en-GB'} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TOUCH,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
