import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, MIN_TOUCH, RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { dismissToast, useToasts } from '@/stores/toast-store';

import { Tappable } from './tappable';
import { Text } from './text';

// Clears the tab bar and a page's pinned footer.
const BOTTOM_CLEARANCE = 84;

export function ToastHost(): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const toasts = useToasts((state) => state.toasts);
  return (
    <View aria-live="polite" style={[styles.host, { bottom: bottom + BOTTOM_CLEARANCE }]}>
      {toasts.map(({ id, message, action }) => (
        <View key={id} style={[styles.toast, { backgroundColor: palette.text }]}>
          <Text variant="secondary" color="page" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Tappable
              style={styles.action}
              onPress={() => {
                dismissToast(id);
                action.onPress();
              }}
            >
              <Text variant="label" color="brandTint">
                {action.label}
              </Text>
            </Tappable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.raised,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
