import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useOnline } from '@/hooks/use-online';
import { describeFailure } from '@/i18n/describe-failure';

import { Button, type Action } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills the space where content would be, and says what to do next. */
export function StatePanel({ icon, tone, title, message, action }: Props): ReactElement {
  return (
    <View aria-live="polite" style={styles.panel}>
      <IconDisc name={icon} size={64} tone={tone} />
      <Text role="heading" aria-level={2} variant="heading" centered style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text variant="secondary" centered style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingPanel(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      <ActivityIndicator size="large" color={palette.brand} aria-label={t('common.loading')} />
    </View>
  );
}

export function FailurePanel({
  failure,
  onRetry,
}: {
  failure: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <StatePanel
      icon={online ? 'warning' : 'offline'}
      tone="warning"
      title={describeFailure(t, failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    minHeight: 280,
    padding: SPACE.xl,
  },
  words: { maxWidth: 420 },
  action: { minWidth: 160, marginTop: SPACE.xs },
});
