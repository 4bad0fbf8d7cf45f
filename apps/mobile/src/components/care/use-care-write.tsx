import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/controls/notice';

interface CareWrite {
  write: (change: () => Promise<unknown>) => Promise<void>;
  /** Shown while the last change could not be stored. */
  failureNotice: ReactNode;
}

export function useCareWrite(): CareWrite {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  return {
    write: async (change) => {
      setFailed(false);
      await change().catch(() => setFailed(true));
    },
    failureNotice: failed && <Notice tone="error" title={t('careItems.saveFailed')} />,
  };
}
