import { inLanguage } from '@petcare/domain/language';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { Badge } from '@/components/controls/badge';
import { BackHeader } from '@/components/controls/headers';
import { Page } from '@/components/controls/page';
import { FailurePanel, LoadingPanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useLoader } from '@/hooks/use-loader';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { fetchMessage } from '@/services/inbox-api';
import { markRead } from '@/stores/inbox-store';

function MessageText({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    data: message,
    failure,
    reload,
  } = useLoader(id, async (signal) => {
    const opened = await fetchMessage(id, signal);
    if (!opened.read) void markRead(opened.id);
    return opened;
  });

  if (!message) return failure ? <FailurePanel failure={failure} onRetry={reload} /> : <LoadingPanel />;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.badges}>
          <Badge tone="brand" icon={message.kind} label={t(`inbox.kinds.${message.kind}`)} />
          {message.sample && <Badge tone="warning" label={t('inbox.sample')} />}
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {inLanguage(language, message.titleTh, message.titleEn)}
        </Text>
        <Text variant="secondary">{formatDate(language, message.publishedAt, 'dateTime')}</Text>
      </View>
      <Text selectable>{inLanguage(language, message.bodyTh, message.bodyEn)}</Text>
    </>
  );
}

export default function MessageScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page header={<BackHeader title={t('common.tabs.inbox')} parent="/inbox" />}>
      <SignedInOnly icon="inbox" title={t('inbox.guestTitle')} message={t('inbox.guestMessage')}>
        <MessageText id={id} />
      </SignedInOnly>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
