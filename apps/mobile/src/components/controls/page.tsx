import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the body, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTab?: boolean;
  /** Turn off for a body that scrolls itself, such as a list. It then gets no padding. */
  scroll?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

export function Page({ children, header, footer, inTab, scroll = true, refresh }: Props): ReactElement {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: palette.page }]}>
      <SafeAreaView edges={inTab || footer ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
            refreshControl={refresh && <RefreshControl tintColor={palette.brand} {...refresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, CONTENT_COLUMN]}>{children}</View>
        )}
      </SafeAreaView>
      {!!footer && (
        <SafeAreaView
          edges={inTab ? [] : ['bottom']}
          style={[styles.footer, { backgroundColor: palette.card, borderColor: palette.border }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg, paddingBottom: SPACE.xxl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, boxShadow: SHADOW.raised },
  footerContent: { ...CONTENT_COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
