import type { Headline } from '@petcare/domain/inbox/message';
import { inLanguage } from '@petcare/domain/language';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/controls/card';
import { IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';

export function MessageRow({ message }: { message: Headline }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { id, kind, read, sample } = message;
  const title = inLanguage(language, message.titleTh, message.titleEn);
  const facts = [
    t(`inbox.kinds.${kind}`),
    formatDate(language, message.publishedAt),
    sample && t('places.sample'),
  ].filter(Boolean);
  return (
    <Card
      aria-label={[!read && t('inbox.unread'), title, ...facts].filter(Boolean).join(', ')}
      onPress={() => router.push(`/messages/${id}`)}
      style={styles.row}
    >
      <IconDisc name={kind} tone={read ? 'neutral' : 'brand'} />
      <View style={styles.words}>
        <Text variant={read ? 'body' : 'subheading'}>{title}</Text>
        <Text variant="secondary">{facts.join(' · ')}</Text>
      </View>
      {!read && <View style={[styles.dot, { backgroundColor: palette.brand }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
});
