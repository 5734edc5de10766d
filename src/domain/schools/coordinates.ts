export interface Coordinates {
  readonly lat: number;
  readonly lng: number;
}

const DECIMAL = String.raw`-?\d{1,3}\.\d+`;
// In order of trust: a Google link has the place after !3d, and only the centre of the view after @.
const IN_LINK = [`!3d(${DECIMAL})!4d(${DECIMAL})`, `(?=.*[?&]lat=(${DECIMAL}))(?=.*[?&]lng=(${DECIMAL}))`]
  .concat(`[@=,/](${DECIMAL})(?:,|%2C)\\+?(${DECIMAL})`)
  .map((pattern) => new RegExp(pattern, 'i'));

// Whole degrees alone are refused: they are 100 km apart, and more likely part of an address.
const ANGLE = String.raw`(-?\d{1,3}(?:[.,]\d+°?|°\s*\d{1,2}['′](?:\s*\d{1,2}(?:\.\d+)?["′']+)?)(?:\s*[NSEW])?)`;
const TYPED = new RegExp(String.raw`^${ANGLE}[\s,;/]+${ANGLE}$`, 'i');
const LABELS = /위도|경도|북위|동경|latitude|longitude|lat|lng|lon|[:=()[\]]/gi;

function degreesOf(angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angle.replace(',', '.').match(/[\d.]+/g) ?? []).map(
    Number,
  );
  return (degrees + minutes / 60 + seconds / 3600) * (/^-|[SW]$/i.test(angle) ? -1 : 1);
}

/** Reads a latitude and longitude as map apps copy them: decimals, degrees and minutes, or inside a link. */
export function readCoordinates(typed: string): Coordinates | null {
  const text = typed.normalize('NFKC').trim();
  const match = /^https?:/i.test(text)
    ? IN_LINK.map((pattern) => pattern.exec(text)).find(Boolean)
    : TYPED.exec(text.replace(LABELS, ' ').trim());
  const [first, second] = (match ?? []).slice(1).map(degreesOf);
  if (first === undefined || second === undefined) return null;
  // Korean maps often put the longitude first, which shows since no latitude passes 90.
  const [lat, lng] = Math.abs(first) > 90 ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** To about a metre. */
export function writeCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
