import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/controls/notice';
import { describeFailure } from '@/i18n/describe-failure';
import { CallFailure } from '@/services/http-client';

interface Sender {
  /** Runs one call at a time, whether it was started by a button or by the keyboard. */
  send: (call: () => Promise<unknown>) => Promise<void>;
  sending: boolean;
  /** Says why the last call failed. Unless it was refused, a tap repeats it. */
  failureNotice: ReactNode;
  forgetFailure: () => void;
}

/** `showInField` may put a refusal beside the field that it is about, and returns whether it did. */
export function useSend(showInField?: (failure: unknown, words: string) => boolean): Sender {
  const { t } = useTranslation();
  const inFlight = useRef(false);
  const [sending, setSending] = useState(false);
  const [failed, setFailed] = useState<{ failure: unknown; call: () => Promise<unknown> }>();

  async function send(call: () => Promise<unknown>): Promise<void> {
    if (inFlight.current) return;
    inFlight.current = true;
    setSending(true);
    setFailed(undefined);
    await call().catch((failure: unknown) => {
      if (!showInField?.(failure, describeFailure(t, failure))) setFailed({ failure, call });
    });
    inFlight.current = false;
    setSending(false);
  }

  const kind = failed?.failure instanceof CallFailure ? failed.failure.kind : undefined;
  const failureNotice = failed && (
    <Notice
      tone="error"
      icon={kind === 'network' ? 'offline' : 'warning'}
      title={kind === 'network' ? t('common.noConnection') : describeFailure(t, failed.failure)}
      onPress={kind === 'refused' ? undefined : () => send(failed.call)}
    />
  );
  return { send, sending, failureNotice, forgetFailure: () => setFailed(undefined) };
}
