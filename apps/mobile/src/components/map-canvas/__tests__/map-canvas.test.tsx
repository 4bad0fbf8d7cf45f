import { metresBetween } from '@petcare/domain/geo/position';
import { MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules } from 'react-native';

import { MapCanvas } from '../map-canvas';
import type { MapCanvasProps, MapPin } from '../map-canvas-props';
import { markerArt } from '../marker-art';
import { MARKER_FILES } from '../marker-files.generated';

const mapbox = NativeModules.RNMBXModule;
// Both native modules have these events, but the shipped mock leaves them out.
Object.assign(mapbox.EventTypes, { CameraChanged: 'CameraChanged', MapLoadingError: 'MapLoadingError' });

const origin = { lat: 13.75, lng: 100.5 };
const pin = (id: string, state: MapPin['state'], north: number): MapPin => ({
  id,
  state,
  category: 'hospital',
  lat: origin.lat + north,
  lng: origin.lng,
});
const lone = pin('lone', 'closed', -0.05);
const mall = [pin('shop', 'closed', 0.05), pin('vet', 'open', 0.05)];
const street = [pin('near', 'unknown', 0), pin('next', 'closed', 0.003)];

async function show(changes: Partial<MapCanvasProps> = {}) {
  const props = {
    pins: [lone, ...mall, ...street],
    origin,
    radiusKm: 10,
    camera: { center: origin, radiusKm: 10 },
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
    onPressPins: jest.fn(),
    onPressMap: jest.fn(),
    onPan: jest.fn(),
    onUnavailable: jest.fn(),
    ...changes,
  };
  render(<MapCanvas {...props} />);
  await act(async () => {});
  // The wrapper mounts the native view once it has a size.
  const frame = screen.UNSAFE_queryByType(MapView)?.children[0];
  if (typeof frame === 'object')
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 750, height: 1334 } } });
  return props;
}

const emit = (event: string, payload?: object) =>
  act(async () => void screen.UNSAFE_getByType(MapView).props[event](payload));
const press = ({ lat, lng }: typeof origin) => emit('onPress', { geometry: { coordinates: [lng, lat] } });
const drawn = () =>
  screen
    .UNSAFE_getAllByType(ShapeSource)
    .find(({ props }) => props.id === 'markers')!
    .props.shape.features.map(({ properties }: any) => `${properties.image} ${properties.count}`);
const lastStop = () => NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1];

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  mapbox.setAccessToken.mockResolvedValue('pk.test');
});

afterEach(() => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  jest.useRealTimers();
});

it('never touches Mapbox without a token', async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const { onUnavailable } = await show();
  expect(onUnavailable).toHaveBeenCalledWith('no-token');
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('waits for the token, then turns telemetry off and mounts the map', async () => {
  let accept = () => {};
  mapbox.setAccessToken.mockReturnValue(new Promise<void>((resolve) => (accept = resolve)));
  await show();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  await act(async () => accept());
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.UNSAFE_queryByType(MapView)).not.toBeNull();
});

it('draws open places first, and a cluster as open if any place inside is', async () => {
  await show();
  expect(drawn()).toEqual(['light-cluster-open 2', 'light-cluster-unknown 2', 'light-hospital-closed 1']);
  expect(screen.UNSAFE_getAllByType(SymbolLayer)[1]!.props.style.iconImage).toEqual(['get', 'image']);
  expect(Object.keys(MARKER_FILES)).toEqual([...markerArt().keys()]);
});

it('keeps the selected pin out of its cluster', async () => {
  await show({ selectedId: 'shop' });
  expect(drawn().slice(0, 2)).toEqual(['light-hospital-closed 1', 'light-hospital-open 1']);
});

it('tells a pin, a mall and empty map apart', async () => {
  const { onPressPins, onPressMap } = await show();
  await press(lone);
  await press(mall[0]!);
  await press({ ...origin, lng: 100.55 });
  expect(jest.mocked(onPressPins).mock.calls).toEqual([[['lone']], [['shop', 'vet']]]);
  expect(onPressMap).toHaveBeenCalledTimes(1);
});

it.each([false, true])('zooms into a cluster that can split (reduced motion: %s)', async (reduced) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reduced);
  const { onPressPins } = await show();
  await emit('onDidFinishLoadingStyle');
  const before = lastStop().zoom;
  await press(origin);
  expect(onPressPins).not.toHaveBeenCalled();
  expect(drawn()).toContain('light-hospital-unknown 1');
  expect(lastStop().zoom).toBeGreaterThan(before);
  expect(lastStop().duration > 0).toBe(!reduced);
});

it("reports where a fling ends, and not the app's own moves", async () => {
  const { onPan } = await show();
  jest.useFakeTimers();
  const move = (lat: number, isGestureActive: boolean) =>
    emit('onCameraChanged', {
      gestures: { isGestureActive },
      properties: { center: [100.5, lat], zoom: 12 },
    });
  await move(13, false);
  act(() => jest.advanceTimersByTime(1000));
  await move(14, true);
  await move(15, false);
  act(() => jest.advanceTimersByTime(1000));
  expect(onPan).toHaveBeenCalledTimes(1);
  expect(metresBetween(jest.mocked(onPan).mock.calls[0]![0], { lat: 15, lng: 100.5 })).toBeLessThan(1);
});

it('gives up when the style cannot load, but not for a missing tile', async () => {
  const { onUnavailable } = await show();
  await emit('onMapLoadingError');
  await emit('onDidFinishLoadingStyle');
  await emit('onMapLoadingError');
  expect(jest.mocked(onUnavailable).mock.calls).toEqual([['load-failed']]);
});
