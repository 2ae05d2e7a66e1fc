/** Coordinates as people type them or paste them from a maps app. */
import type { Coordinates } from './places';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optional minutes, seconds and hemisphere: -0.1276 or 51°30'26"N. */
const ANGLE = String.raw`([+-]?)(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?\s*([NSEW]?)`;
const PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}$`);

/** "51,5072 -0,1276": each of the two numbers has a comma, and there is no decimal point. */
const DECIMAL_COMMA_PATTERN = /^[^.]*\d,\d[^.]*\d,\d[^.]*$/;

function normalizeText(text: string): string {
  const plainText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/[()]/g, '')
    .trim();
  return DECIMAL_COMMA_PATTERN.test(plainText)
    ? plainText.replace(/(\d),(\d)/g, '$1.$2')
    : plainText;
}

function toDegrees([sign, degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/** Latitude comes first unless the hemisphere letters say otherwise. Null for anything invalid. */
export function parseCoordinates(text: string): Coordinates | null {
  const groups = PAIR_PATTERN.exec(normalizeText(text))?.slice(1);
  if (!groups) return null;
  const [first, second] = [toDegrees(groups.slice(0, 5)), toDegrees(groups.slice(5))];
  const isLongitudeFirst = groups[4] === 'E' || groups[4] === 'W';
  const [lat, lng] = isLongitudeFirst ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
