import { type MapLink, readMapLink, writeMapLink } from '@petcare/domain/directory/map-link';
import { useNavigation, useRoute } from 'expo-router';
import { useMemo } from 'react';

export type ChangeMapLink = (change: Partial<MapLink>) => void;

/** The screen's filters and selection, which live in its route so that a link opens them. */
export function useMapLink(): [MapLink, ChangeMapLink] {
  // `useLocalSearchParams` would decode a typed "%20" a second time.
  const { params } = useRoute();
  const navigation = useNavigation<{ replaceParams: (parameters: object) => void }>();
  const link = useMemo(() => readMapLink(params), [params]);
  return [link, (change) => navigation.replaceParams(writeMapLink({ ...link, ...change }))];
}
