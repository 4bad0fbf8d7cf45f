import type { Position } from '@petcare/domain/geo/position';

// In a Google Maps link, `!3d…!4d…` is the place itself, while `@…` is only the middle of the view.
const FORMS = [/!3d(\d+\.\d+)!4d(\d+\.\d+)/, /(?<![\d.-])(\d{1,2}\.\d+)(?:%2C|[,\s])\s*(\d{2,3}\.\d+)/];

/** The position in a pair of coordinates or a map's link. */
export function pastedPosition(text: string): Position | undefined {
  const [, lat, lng] = FORMS.map((form) => form.exec(text)).find(Boolean) ?? [];
  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : undefined;
}
