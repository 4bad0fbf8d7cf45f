import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { goBack } from '@/navigation/go-back';

import { Button, type Action } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

function Titles({ title, subtitle, variant }: HeaderProps & { variant: 'title' | 'heading' }): ReactElement {
  return (
    <View style={styles.titles}>
      <Text role="heading" variant={variant} maxFontSizeMultiplier={1.5} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="secondary" maxFontSizeMultiplier={1.5} numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

export function TabHeader({ trailing, ...titles }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Titles variant="title" {...titles} />
      {trailing}
    </View>
  );
}

/** `parent` is where Back goes when there is no history. */
export function BackHeader({ parent, trailing, ...titles }: HeaderProps & { parent?: Href }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.rule, { borderColor: palette.border }]}>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          look="outline"
          color="text"
          label={t('common.back')}
          onPress={() => goBack(parent)}
        />
        <Titles variant="heading" {...titles} />
        {trailing}
      </View>
    </View>
  );
}

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.titles}>
        {title}
      </Text>
      {action && <Button look="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 68,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  rule: { borderBottomWidth: StyleSheet.hairlineWidth },
  titles: { flexGrow: 1, flexShrink: 1 },
  section: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
