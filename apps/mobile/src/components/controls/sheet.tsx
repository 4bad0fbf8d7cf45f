import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A sheet at the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="textSecondary" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.content}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...CONTENT_COLUMN,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: SHADOW.raised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
});
