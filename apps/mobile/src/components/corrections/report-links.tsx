import type { Position } from '@petcare/domain/geo/position';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/button';
import { withSignIn } from '@/navigation/with-sign-in';

export function ReportMistakeLink({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      look="text"
      icon="flag"
      label={t('reports.title')}
      onPress={() => withSignIn(() => router.push(`/reports/${providerId}`))}
    />
  );
}

/** `near` is where the owner is looking, from which they then move the pin. */
export function ReportMissingLink({ near: { lat, lng } }: { near: Position }): ReactElement {
  const { t } = useTranslation();
  const open = (): void => router.push({ pathname: '/reports/missing', params: { around: `${lat},${lng}` } });
  return <Button look="text" icon="add" label={t('reports.missingTitle')} onPress={() => withSignIn(open)} />;
}
