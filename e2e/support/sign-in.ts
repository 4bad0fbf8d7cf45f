import type { Page } from '@playwright/test';

import { signUpOwner, type TestOwner } from '../../backend/src/testing/sign-up-owner';
import type { StandIn } from '../../backend/src/testing/stand-in';

/** Call before the first `goto`. Pass an owner to make this page their second device. */
export async function signInPage(page: Page, standIn: StandIn, owner?: TestOwner) {
  const signedIn = owner ?? (await signUpOwner(standIn));
  const { email } = signedIn.user;
  const reply = await standIn.server.inject({
    method: 'POST',
    url: '/v1/auth/sign-in',
    payload: { email, password: signedIn.password },
  });
  await page.addInitScript((session) => {
    // Only once, so that a reload after signing out stays signed out.
    if (location.protocol !== 'http:' || localStorage.getItem('test.signedIn')) return;
    localStorage.setItem('test.signedIn', 'yes');
    localStorage.setItem('session.v1', session);
  }, reply.body);
  return signedIn;
}
