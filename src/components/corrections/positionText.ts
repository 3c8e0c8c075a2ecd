import type {PlacePosition} from '@/api/generated';

const DEGREES = String.raw`(-?\d+[.,]\d+)`;
const POSITION = new RegExp(String.raw`^\(?${DEGREES}\s*[,;\s]\s*${DEGREES}\)?$`);

export function formatPosition({lat, lon}: PlacePosition): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Reads "latitude, longitude" as map apps copy it, with decimal points or commas. */
export function parsePosition(text: string): PlacePosition | null {
  const [, latText, lonText] = POSITION.exec(text.trim().replaceAll('−', '-')) ?? [];
  if (!latText || !lonText) {
    return null;
  }
  const lat = Number(latText.replace(',', '.'));
  const lon = Number(lonText.replace(',', '.'));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}
