import './maplibre.css';

import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE } from '@/design/typography';
import { usePalette, useScheme } from '@/design/use-palette';
import { useLanguage } from '@/i18n/i18n';

import type { MapSurfaceProps } from './map-surface-props';
import type { BrowserMap } from './maplibre-map';

/** The map library is most of the app's weight, so it is fetched after the first paint and nothing waits for it. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { markers, guides, target, padding } = props;
  const { t } = useTranslation();
  const scheme = useScheme();
  const language = useLanguage();
  const { textSecondary, card } = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let opened: BrowserMap | undefined;
    let wanted = true;
    import('./maplibre-map')
      .then(({ openMap }) => {
        if (!wanted || !container.current) return;
        opened = openMap(container.current, latest);
        setMap(opened);
      })
      .catch((error: Error) => {
        if (wanted)
          latest().onUnavailable(error.name === 'GPUInitializationError' ? 'no-webgl' : 'load-failed');
      });
    return () => {
      wanted = false;
      opened?.library.remove();
    };
  }, []);

  const label = t('mapCanvas.label');
  useEffect(() => map?.restyle(scheme, language, label), [map, scheme, language, label]);
  useEffect(() => map?.draw('markers', markers), [map, markers]);
  useEffect(() => map?.draw('guides', guides), [map, guides]);
  useEffect(() => map?.moveTo(target, latest().moveMs), [map, target]);

  const style = {
    '--credit-bottom': `${padding.bottom}px`,
    '--credit-left': `${padding.left}px`,
    '--credit-ground': card,
    color: textSecondary,
    fontFamily: TYPE.secondary.fontFamily,
  } as CSSProperties;
  return <div ref={container} style={style} />;
}
