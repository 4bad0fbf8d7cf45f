import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { onAnswer: (confirmed: boolean) => void };

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: OpenQuestion): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Overlay label={title} placement="center" onClose={() => onAnswer(false)}>
      <View style={[styles.dialog, { backgroundColor: palette.card }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {!!message && <Text color="textSecondary">{message}</Text>}
          <View style={styles.answers}>
            <Button
              look="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
              style={styles.answer}
            />
            <Button
              look={destructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.answer}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Render `dialog` beside the control that asks: iOS can show it over a sheet only from inside that sheet. */
export function useConfirm(): { confirm: (question: Question) => Promise<boolean>; dialog: ReactNode } {
  const [open, setOpen] = useState<OpenQuestion>();

  function confirm(question: Question): Promise<boolean> {
    return new Promise((resolve) =>
      setOpen({
        ...question,
        onAnswer: (confirmed) => {
          setOpen(undefined);
          resolve(confirmed);
        },
      }),
    );
  }

  return { confirm, dialog: open && <ConfirmDialog {...open} /> };
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '80%',
    borderRadius: RADIUS.panel,
    boxShadow: SHADOW.raised,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.lg },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
