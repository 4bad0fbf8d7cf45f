import { suggestAreas } from '@petcare/domain/geo/area-search';
import { MAX_SEARCH_LENGTH } from '@petcare/domain/text/search-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow } from '@/components/controls/list-row';
import { SearchBox } from '@/components/controls/search-box';
import { AreaRow } from '@/components/places/area-row';
import { RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import type { ChangeMapLink } from '@/hooks/use-map-link';
import type { MapSearch } from '@/hooks/use-map-search';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { describeStatus } from '@/i18n/describe-status';
import { useLanguage } from '@/i18n/i18n';
import { describeDistance, dotted, leadCategory, placeName } from '@/i18n/place-words';

import { CategoryChips } from './category-chips';
import { LanguageButton } from './language-button';

const AREAS_SUGGESTED = 3;
const PLACES_SUGGESTED = 3;
// What is left of the screen above a phone's keyboard.
const SUGGESTIONS_SHARE = 0.36;

interface Props {
  search: MapSearch;
  /** The list below already shows the matching places. */
  listShown: boolean;
  suggesting: boolean;
  onSuggesting: (suggesting: boolean) => void;
  onChange: ChangeMapLink;
}

/** The search box, over either its suggestions or the category chips. */
export function SearchBar({ search, listShown, suggesting, onSuggesting, onChange }: Props): ReactElement {
  const { link, origin, clock, results } = search;
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useTypedSearch(link.q, (q) => onChange({ q }));
  const areas = suggesting ? suggestAreas(typed, origin.position).slice(0, AREAS_SUGGESTED) : [];
  const places = suggesting && link.q && !listShown ? results.pins.slice(0, PLACES_SUGGESTED) : [];

  const choose: ChangeMapLink = (change) => {
    Keyboard.dismiss();
    onSuggesting(false);
    onChange(change);
  };

  return (
    <>
      <SearchBox
        label={t('places.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onSuggesting(!!text);
        }}
        onSubmitEditing={() => choose({ q: typed.trim() })}
        trailing={<LanguageButton />}
        style={[styles.box, { borderColor: palette.border }]}
      />
      {areas.length + places.length > 0 ? (
        <View style={[styles.suggestions, { backgroundColor: palette.card, borderColor: palette.border }]}>
          <ScrollView
            role="group"
            aria-label={t('map.suggestions')}
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight: height * SUGGESTIONS_SHARE }}
            contentContainerStyle={styles.rows}
          >
            {areas.map((area) => (
              <AreaRow
                key={area.code}
                area={area}
                onPress={() => {
                  setTyped('');
                  choose({ around: area, q: '' });
                }}
              />
            ))}
            {places.map((pin) => (
              <ListRow
                key={pin.id}
                icon={leadCategory(pin, link.categories)}
                label={placeName(language, pin)}
                detail={dotted(
                  describeDistance(t, pin.distanceM),
                  describeStatus(t, language, pin, clock).text,
                  pin.sample && t('places.sample'),
                )}
                trailing={null}
                onPress={() => choose({ place: pin.id, q: typed.trim() })}
              />
            ))}
          </ScrollView>
        </View>
      ) : (
        <CategoryChips categories={link.categories} giftId={link.giftId} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    marginTop: SPACE.sm,
    marginHorizontal: SPACE.md,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
  },
  suggestions: {
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
  },
  rows: { gap: SPACE.sm, padding: SPACE.md },
});
