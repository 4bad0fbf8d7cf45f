import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/design/icon-symbols';
import { RADIUS, SPACE } from '@/design/metrics';

import { Chip, CHIP_ICON_SIZE } from './chip';
import { Field, type FieldProps } from './field';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** One choice out of a few, all in view. */
export function ChoiceRow<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.choice, !option.icon && option.value !== value && styles.roomForTick]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: { flexGrow: 1, minWidth: 84, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  // Keeps the choices still when the tick moves.
  roomForTick: { paddingHorizontal: SPACE.md + (CHIP_ICON_SIZE + SPACE.sm) / 2 },
});
