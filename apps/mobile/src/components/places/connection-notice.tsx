import type { Pin } from '@petcare/domain/directory/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/controls/notice';
import type { Renewal } from '@/hooks/use-renewal';
import { describeFailure } from '@/i18n/describe-failure';
import { formatDate } from '@/i18n/format-date';
import { useLanguage } from '@/i18n/i18n';
import { useSavedPlaces } from '@/stores/saved-places-store';

/** The date of the oldest of these places. */
function useSavedDate(shown: readonly Pin[]): string | undefined {
  const language = useLanguage();
  const places = useSavedPlaces(({ saved }) => saved.places);
  const ids = new Set(shown.map(({ id }) => id));
  const dates = places.filter(({ pin }) => ids.has(pin.id)).map(({ seenAt }) => seenAt);
  return dates.length > 0 ? formatDate(language, Math.min(...dates), 'dateTime') : undefined;
}

interface Props {
  renewal: Renewal;
  shown: readonly Pin[];
  style?: StyleProp<ViewStyle>;
}

function SavedPlacesNotice({ renewal, shown, style }: Props): ReactElement {
  const { t } = useTranslation();
  const date = useSavedDate(shown);
  const hasSaved = useSavedPlaces(({ saved }) => saved.places.length > 0);
  const isOffline = renewal.phase === 'offline' && hasSaved;
  const dated = date && t(isOffline ? 'places.savedOn' : 'places.showingSaved', { date });
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'offline' : 'refresh'}
      title={isOffline ? t('places.offline') : describeFailure(t, renewal.failure)}
      message={renewal.retrying && !isOffline ? t('common.loading') : dated}
      onPress={renewal.retry}
      style={style}
    />
  );
}

/** Says when the places shown are saved ones that the server could not confirm, and how old they are. */
export function ConnectionNotice(props: Props): ReactElement | null {
  const { phase } = props.renewal;
  return phase === 'offline' || phase === 'failed' ? <SavedPlacesNotice {...props} /> : null;
}
