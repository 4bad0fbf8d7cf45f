import { router } from 'expo-router';

import { holdAction } from '@/stores/pending-action-store';
import { useSession } from '@/stores/session-store';

/** Runs the action now, or for a guest once they have signed in. Cancelling the sign-in forgets it. */
export async function withSignIn(action: () => unknown): Promise<void> {
  if (useSession.getState().user) {
    await action();
    return;
  }
  holdAction(action);
  router.navigate('/sign-in');
}
