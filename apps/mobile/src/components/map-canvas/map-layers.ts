import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { PALETTES } from '@/design/colors';
import { TYPE } from '@/design/typography';

import { ART_SCALE, markerColors, pointerImage, type Scheme, SELECTED_LIFT } from './marker-art';

export type MapLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification;

const is = (property: string, value: string | boolean): ExpressionSpecification => [
  '==',
  ['get', property],
  value,
];

const LARGE_ENOUGH: ExpressionSpecification = ['>=', ['zoom'], ['get', 'minZoom']];

export function guideLayers(scheme: Scheme, fonts: string[]): MapLayer[] {
  const { brand, action, onAction, card, textSecondary } = PALETTES[scheme];
  const dot = (id: string, kind: string, paint: CircleLayerSpecification['paint']): MapLayer => ({
    id,
    type: 'circle',
    source: 'guides',
    filter: is('kind', kind),
    paint,
  });
  return [
    {
      id: 'search-area',
      type: 'fill',
      source: 'guides',
      filter: ['all', is('kind', 'ring'), is('outer', true)],
      paint: { 'fill-color': action, 'fill-opacity': 0.05 },
    },
    {
      id: 'rings',
      type: 'line',
      source: 'guides',
      filter: ['all', is('kind', 'ring'), LARGE_ENOUGH],
      paint: {
        'line-color': brand,
        'line-width': ['case', is('outer', true), 1.5, 1],
        'line-opacity': ['case', is('outer', true), 0.55, 0.25],
      },
    },
    {
      id: 'ring-distances',
      type: 'symbol',
      source: 'guides',
      filter: ['all', is('kind', 'distance'), LARGE_ENOUGH],
      layout: { 'text-field': ['get', 'label'], 'text-font': fonts, 'text-size': TYPE.caption.fontSize },
      paint: { 'text-color': brand, 'text-halo-color': card, 'text-halo-width': 2 },
    },
    dot('origin', 'origin', {
      'circle-radius': 3,
      'circle-color': card,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': textSecondary,
    }),
    dot('user-halo', 'user', { 'circle-radius': 24, 'circle-color': action, 'circle-opacity': 0.18 }),
    dot('user', 'user', {
      'circle-radius': 7,
      'circle-color': action,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': onAction,
    }),
  ];
}

export function markerLayers(scheme: Scheme, fonts: string[]): MapLayer[] {
  const palette = PALETTES[scheme];
  const selectedPart = (
    id: string,
    image: string | ExpressionSpecification,
    size: number,
    lift: number,
  ): MapLayer => ({
    id,
    type: 'symbol',
    source: 'markers',
    filter: is('selected', true),
    layout: {
      'icon-image': image,
      'icon-size': size / ART_SCALE,
      'icon-offset': [0, (-lift * ART_SCALE) / size],
      'icon-allow-overlap': true,
    },
  });
  return [
    {
      id: 'markers',
      type: 'symbol',
      source: 'markers',
      filter: is('selected', false),
      layout: {
        'symbol-sort-key': ['get', 'order'],
        'icon-image': ['get', 'image'],
        'icon-size': 1 / ART_SCALE,
        'icon-allow-overlap': true,
        'icon-padding': 0,
        'text-field': ['case', ['>', ['get', 'count'], 1], ['to-string', ['get', 'count']], ''],
        'text-font': fonts,
        'text-size': TYPE.label.fontSize,
        'text-allow-overlap': true,
      },
      paint: {
        'text-color': [
          'case',
          is('state', 'open'),
          markerColors('open', palette).ink,
          markerColors('closed', palette).ink,
        ],
      },
    },
    // The pointer's round head is a little above its image's centre.
    selectedPart('selected-pointer', pointerImage(scheme), 1.5, SELECTED_LIFT - 3.6),
    selectedPart('selected-marker', ['get', 'image'], 1.25, SELECTED_LIFT),
  ];
}
