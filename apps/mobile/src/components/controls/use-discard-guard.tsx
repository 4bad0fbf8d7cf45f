import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

/** Asks before a screen with unsaved input closes. Render `dialog`, and call `release` before leaving after a save. */
export function useDiscardGuard(hasInput: boolean): { dialog: ReactNode; release: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, dialog } = useConfirm();
  const released = useRef(false);

  usePreventRemove(hasInput, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: t('common.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return { dialog, release: () => void (released.current = true) };
}
