import type { Pin } from '@petcare/domain/directory/pin';
import type { Category } from '@petcare/domain/directory/provider';
import { MAX_SEARCH_LENGTH } from '@petcare/domain/text/search-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchBox } from '@/components/controls/search-box';
import { Sheet } from '@/components/controls/sheet';
import { LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { useNow } from '@/hooks/use-now';
import { useLocating, useOrigin } from '@/hooks/use-origin';
import { useHolidays, usePlaces } from '@/hooks/use-places';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { useLanguage } from '@/i18n/i18n';

import { ConnectionNotice } from './connection-notice';
import { describeOrigin } from './describe-origin';
import { PlaceRow } from './place-row';

const ROWS_SHOWN = 15;

interface Props {
  title: string;
  /** The kinds of place to offer before anything is typed. A search looks among all kinds. */
  categories?: readonly Category[];
  onPick: (pin: Pin) => void;
  onClose: () => void;
}

/** A sheet in which to choose one of the nearest places, or search for another. */
export function ProviderPicker({ title, categories, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const clock = { now, at: now, holidayOn: useHolidays() };
  useLocating('never');
  const origin = useOrigin();
  const [q, setQ] = useState('');
  const [typed, setTyped] = useTypedSearch(q, setQ);
  const { lat, lng } = origin.position;
  const results = usePlaces({ lat, lng, radiusKm: 'any', at: now, ...(q ? { q } : { categories }) }, now);
  const shown = results.pins.slice(0, ROWS_SHOWN);
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchBox
        label={t('places.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <ConnectionNotice renewal={results} shown={shown} />
      <Text variant="secondary">{describeOrigin(t, language, origin)}</Text>
      {shown.map((pin) => (
        <PlaceRow key={pin.id} pin={pin} clock={clock} asked={categories} onPress={() => onPick(pin)} />
      ))}
      {shown.length === 0 && results.phase === 'loading' && <LoadingPanel />}
      {shown.length === 0 && results.phase === 'fresh' && (
        <StatePanel icon="search" title={t('places.noMatch')} message={t('places.noMatchHint')} />
      )}
    </Sheet>
  );
}
