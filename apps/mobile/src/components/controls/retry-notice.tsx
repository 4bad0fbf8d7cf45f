import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { describeFailure } from '@/i18n/describe-failure';

import { Notice } from './notice';

interface Props {
  failure: unknown;
  onRetry: () => unknown;
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** A failed load, inside a page that still has something to show. */
export function RetryNotice({ failure, onRetry, ...notice }: Props): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="warning" title={describeFailure(t, failure)} onPress={onRetry} {...notice} />;
}
