import { router } from 'expo-router';
import { useEffect } from 'react';

import { withSignIn } from '@/navigation/with-sign-in';
import { notifier } from '@/services/care/notifier';
import { eraseCare } from '@/stores/care-store';
import { runCare } from '@/stores/care-triggers';
import { cancelReminders } from '@/stores/reminder-store';
import { onSessionEvent, useSession } from '@/stores/session-store';

/** Runs the pets' store, sync and reminders. As effects, they start after the first screen is drawn. */
export function CareBackground(): null {
  const userId = useSession((session) => session.user?.id);

  useEffect(() => (userId ? runCare(userId) : undefined), [userId]);

  useEffect(
    () =>
      onSessionEvent(({ type, user }) => {
        // An expired session keeps both: its owner will sign in again, and the pets are still due.
        if (type !== 'signed-out' && type !== 'deleted') return undefined;
        return Promise.all([eraseCare(user.id), cancelReminders()]);
      }),
    [],
  );

  useEffect(() => notifier.onTap((id) => void withSignIn(() => router.push(`/care-items/${id}`))), []);

  return null;
}
