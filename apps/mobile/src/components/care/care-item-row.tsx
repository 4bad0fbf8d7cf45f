import type { CareItem } from '@petcare/domain/care/records';
import { isOpen, isOverdue, itemTitle } from '@petcare/domain/care/timeline';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { Card } from '@/components/controls/card';
import { Icon, IconDisc } from '@/components/controls/icon';
import { Text } from '@/components/controls/text';
import { SPACE } from '@/design/metrics';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';

import { careIcon } from './care-icons';

export function CareItemRow({ item, petName }: { item: CareItem; petName?: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const overdue = isOverdue(item, useNow());
  const { doneAt, repeatUnit, repeatEvery } = item;
  const title = itemTitle(item, language);
  const facts = [
    petName,
    item.status === 'skipped' && t('careItems.skipped'),
    doneAt === null
      ? formatDate(language, item.dueAt, 'dateTime')
      : t('careItems.doneOn', { date: formatDate(language, doneAt) }),
    isOpen(item) &&
      repeatUnit !== 'none' &&
      t(`careItems.${repeatEvery === 1 ? 'each' : 'every'}.${repeatUnit}`, { total: repeatEvery }),
  ].filter(Boolean);
  const openTone = overdue ? 'error' : 'brand';
  const closedTone = doneAt === null ? 'neutral' : 'success';
  return (
    <Card
      aria-label={[title, ...facts, overdue && t('careItems.overdue')].filter(Boolean).join(', ')}
      onPress={() => router.push(`/care-items/${item.id}`)}
      style={styles.row}
    >
      <IconDisc name={careIcon(item.type)} size={40} tone={isOpen(item) ? openTone : closedTone} />
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{facts.join(' · ')}</Text>
        {overdue && <Badge tone="error" label={t('careItems.overdue')} />}
      </View>
      <Icon name="chevronRight" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  words: { flex: 1, gap: SPACE.xs / 2 },
});
