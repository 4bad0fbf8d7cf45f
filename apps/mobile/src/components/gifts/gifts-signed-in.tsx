import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '@/components/account/signed-in-only';

export function GiftsSignedIn({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly icon="gift" title={t('gifts.guestTitle')} message={t('gifts.guestMessage')}>
      {children}
    </SignedInOnly>
  );
}
