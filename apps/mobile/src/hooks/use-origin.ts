import { BANGKOK, metresBetween, type Position } from '@petcare/domain/geo/position';
import { useEffect } from 'react';

import { onReturnToApp } from '@/services/app-events';
import { useSavedPlaces } from '@/stores/saved-places-store';
import { locateUser, useWhereabouts, type Whereabouts } from '@/stores/whereabouts-store';

import { useOnline } from './use-online';

/** Where distances are measured from, and why there. */
export interface Origin {
  position: Position;
  kind: 'user' | 'lastKnown' | 'chosen' | 'savedArea' | 'bangkok';
  locating: Whereabouts['state'];
}

/** The chosen centre, else the user, else Bangkok. Offline, the last saved area is more use than Bangkok. */
export function useOrigin(chosen?: Position): Origin {
  const { state: locating, position } = useWhereabouts();
  const online = useOnline();
  const savedArea = useSavedPlaces(({ saved }) => (online ? undefined : saved.lastArea));
  if (chosen) return { position: chosen, kind: 'chosen', locating };
  if (position) return { position, kind: locating === 'found' ? 'user' : 'lastKnown', locating };
  if (savedArea && metresBetween(savedArea, BANGKOK) > 0)
    return { position: savedArea, kind: 'savedArea', locating };
  return { position: BANGKOK, kind: 'bangkok', locating };
}

/** Looks for the user when the screen opens, and again on each return to the app. */
export function useLocating(ask: 'never' | 'once'): void {
  useEffect(() => {
    void locateUser(ask);
    return onReturnToApp(() => void locateUser('never'));
  }, [ask]);
}
