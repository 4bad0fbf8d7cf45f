import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { TabHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { RetryNotice } from '@/components/controls/retry-notice';
import { FailurePanel, LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { MessageRow } from '@/components/inbox/message-row';
import { SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useGuardedPress } from '@/hooks/use-guarded-press';
import { loadOlderMessages, refreshInbox, useInbox } from '@/stores/inbox-store';

const refreshOnFocus = (): void => void refreshInbox();

function MessageList(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { loaded, refreshFailure, olderFailure } = useInbox();
  const pull = useGuardedPress(refreshInbox);
  useFocusEffect(refreshOnFocus);

  if (!loaded)
    return refreshFailure ? (
      <FailurePanel failure={refreshFailure} onRetry={refreshInbox} />
    ) : (
      <LoadingPanel />
    );

  const retryNotice = (failure: unknown, retry: () => unknown): ReactElement => (
    <RetryNotice failure={failure} onRetry={retry} style={styles.notice} />
  );
  const spinner = <ActivityIndicator color={palette.brand} aria-label={t('common.loading')} />;
  return (
    <FlashList
      data={loaded.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow message={item} />}
      contentContainerStyle={styles.list}
      // Otherwise a new message would arrive out of sight, above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pull.pending}
      onRefresh={pull.press}
      onEndReached={loadOlderMessages}
      ListHeaderComponent={refreshFailure ? retryNotice(refreshFailure, refreshInbox) : null}
      ListFooterComponent={
        olderFailure ? retryNotice(olderFailure, loadOlderMessages) : loaded.nextCursor ? spinner : null
      }
      ListEmptyComponent={
        <StatePanel icon="inbox" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />
      }
    />
  );
}

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page inTab scroll={false} header={<TabHeader title={t('common.tabs.inbox')} />}>
      <SignedInOnly icon="inbox" title={t('inbox.guestTitle')} message={t('inbox.guestMessage')}>
        <MessageList />
      </SignedInOnly>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.lg },
  notice: { marginBottom: SPACE.md },
});
