import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

import { type Area, areaName, DISTRICTS, PROVINCES } from '../geo/areas';
import { THAILAND_BOUNDS } from '../geo/position';
import type { Language } from '../language';
import { NEIGHBOUR_RINGS, PROVINCE_LINES, THAILAND_RINGS } from './land.generated';

const BASE_COLORS = {
  light: {
    sea: '#CFE0F7',
    abroad: '#E2E5EC',
    land: '#F3F5FB',
    grid: '#E7EBF5',
    coast: '#A9BEDF',
    boundary: '#B9C0D6',
    district: '#5F6577',
    province: '#343A4B',
  },
  dark: {
    sea: '#091422',
    abroad: '#131C29',
    land: '#182536',
    grid: '#1E2D41',
    coast: '#36496A',
    boundary: '#405168',
    district: '#97A3B9',
    province: '#D3DAEB',
  },
};

export interface BaseStyleOptions {
  scheme: keyof typeof BASE_COLORS;
  language: Language;
  /** A CSS font family. The style has no glyphs URL, so the browser draws the labels and shapes Thai correctly. */
  font: string;
  /** Lays Mapbox's streets over the schematic map, which still shows wherever a tile has not arrived. */
  mapboxToken?: string;
}

const MAPBOX_STYLES = { light: 'streets-v12', dark: 'dark-v11' };

const link = (href: string, text: string): string =>
  `<a href="${href}" target="_blank" rel="noopener">${text}</a>`;

const SCHEMATIC_CREDIT = `Natural Earth, ${link('https://www.geonames.org/', 'GeoNames')}`;

const MAPBOX_CREDIT = [
  link('https://www.mapbox.com/about/maps/', '© Mapbox'),
  link('https://www.openstreetmap.org/copyright', '© OpenStreetMap'),
  link('https://apps.mapbox.com/feedback/', 'Improve this map'),
].join(' ');

const GRID_DEGREES = 0.02;

/** With no streets to go by, a faint grid shows that the map is moving. */
function gridLines(): number[][][] {
  const { south, north, west, east } = THAILAND_BOUNDS;
  const steps = (from: number, to: number): number[] =>
    Array.from({ length: Math.ceil((to - from) / GRID_DEGREES) }, (_, step) => from + step * GRID_DEGREES);
  return [
    ...steps(west, east).map((lng) => [south, north].map((lat) => [lng, lat])),
    ...steps(south, north).map((lat) => [west, east].map((lng) => [lng, lat])),
  ];
}

const shape = (kind: string, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties: { kind },
  geometry,
});

const polygons = (rings: number[][][]): Geometry => ({
  type: 'MultiPolygon',
  coordinates: rings.map((ring) => [ring]),
});

const SHAPES: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    shape('abroad', polygons(NEIGHBOUR_RINGS)),
    shape('land', polygons(THAILAND_RINGS)),
    shape('boundary', { type: 'MultiLineString', coordinates: PROVINCE_LINES }),
    shape('grid', { type: 'MultiLineString', coordinates: gridLines() }),
  ],
};

function names(language: Language): FeatureCollection {
  const label = (area: Area): Feature => ({
    type: 'Feature',
    properties: { kind: area.province ? 'district' : 'province', name: areaName(area, language) },
    geometry: { type: 'Point', coordinates: [area.lng, area.lat] },
  });
  return { type: 'FeatureCollection', features: [...PROVINCES, ...DISTRICTS].map(label) };
}

function schematicLayers({ scheme, font }: BaseStyleOptions): LayerSpecification[] {
  const colors = BASE_COLORS[scheme];
  const only = (kind: string): { filter: ['==', ['get', string], string] } => ({
    filter: ['==', ['get', 'kind'], kind],
  });
  const fill = (kind: 'abroad' | 'land'): LayerSpecification => ({
    id: kind,
    type: 'fill',
    source: 'shapes',
    ...only(kind),
    paint: { 'fill-color': colors[kind] },
  });
  const line = (id: 'grid' | 'coast' | 'boundary', kind: string, minzoom: number): LayerSpecification => ({
    id,
    type: 'line',
    source: 'shapes',
    ...only(kind),
    minzoom,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors[id],
      'line-width': id === 'grid' ? 1 : ['interpolate', ['linear'], ['zoom'], 4, 0.5, 11, 1.5],
    },
  });
  const labels = (
    kind: 'district' | 'province',
    size: number,
    minzoom: number,
    maxzoom: number,
  ): LayerSpecification => ({
    id: kind,
    type: 'symbol',
    source: 'names',
    ...only(kind),
    minzoom,
    maxzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [font],
      'text-size': ['interpolate', ['linear'], ['zoom'], minzoom, size, 14, size + 3],
      // Thai has no spaces to wrap at.
      'text-max-width': 20,
      'text-padding': 6,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.6,
    },
    paint: { 'text-color': colors[kind], 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  });
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.sea } },
    fill('abroad'),
    fill('land'),
    line('grid', 'grid', 10),
    line('boundary', 'boundary', 0),
    line('coast', 'land', 0),
    labels('district', 11, 8, 24),
    labels('province', 12, 0, 10),
  ];
}

/** The browser's base map. Without a token it needs no network. */
export function baseStyle(options: BaseStyleOptions): StyleSpecification {
  const { scheme, language, mapboxToken } = options;
  const sources: Record<string, SourceSpecification> = {
    shapes: { type: 'geojson', data: SHAPES, attribution: SCHEMATIC_CREDIT },
    names: { type: 'geojson', data: names(language) },
  };
  const layers = schematicLayers(options);
  if (mapboxToken) {
    const tiles = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLES[scheme]}/tiles/512/{z}/{x}/{y}@2x`;
    sources.streets = {
      type: 'raster',
      tiles: [`${tiles}?access_token=${encodeURIComponent(mapboxToken)}`],
      tileSize: 512,
      attribution: MAPBOX_CREDIT,
    };
    layers.push({ id: 'streets', type: 'raster', source: 'streets' });
  }
  return { version: 8, sources, layers };
}
