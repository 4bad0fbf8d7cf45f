import type { Report } from '@petcare/domain/corrections/report';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { useSend } from '@/components/account/use-send';
import { Button } from '@/components/controls/button';
import { BackHeader } from '@/components/controls/headers';
import { Notice } from '@/components/controls/notice';
import { Page } from '@/components/controls/page';
import { Text } from '@/components/controls/text';
import { goBack } from '@/navigation/go-back';
import { isRefusal } from '@/services/http-client';
import { sendReport } from '@/services/report-api';
import { useSession } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';

interface Props<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Report>;
  onSent: () => void;
  children: ReactNode;
}

/** The frame of a report form: it sends the form, and says how that went. */
export function ReportPage<Values extends FieldValues>({
  form,
  onSent,
  children,
  ...titles
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSession(({ user }) => !!user);
  const [isOverLimit, setOverLimit] = useState(false);
  const { send, sending, failureNotice } = useSend((failure) => {
    const overLimit = isRefusal(failure, 'RATE_LIMITED');
    setOverLimit(overLimit);
    return overLimit;
  });

  const submit = form.handleSubmit(async (report) => {
    await sendReport(report);
    showToast(t('reports.sent'));
    onSent();
    goBack();
  });

  const footer = (
    <>
      {isOverLimit ? <Notice tone="error" title={t('reports.dailyLimit')} /> : failureNotice}
      <Button label={t('reports.send')} busy={sending} onPress={() => send(submit)} />
    </>
  );
  return (
    <Page header={<BackHeader {...titles} />} footer={isSignedIn && footer}>
      <SignedInOnly icon="flag" title={t('reports.guestTitle')} message={t('reports.guestMessage')}>
        {children}
        <Text variant="secondary">{t('reports.reviewNote')}</Text>
      </SignedInOnly>
    </Page>
  );
}
