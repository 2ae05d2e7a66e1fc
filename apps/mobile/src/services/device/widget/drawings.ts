/** The Android widget's graphics as SVG text, since it cannot render React Native components. */
import type { WidgetContent } from '../../../domain/widget/content';
import { brandColors } from '../../../theme/colors';

const SPARKLES = '<path d="M11 3q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9z"/><path d="M20 2v4M18 4h4"/>';

const ICON_SHAPES: Record<WidgetContent['kind'], string> = {
  pick: SPARKLES,
  expired: SPARKLES,
  deadline:
    '<rect x="3" y="5" width="18" height="16" rx="3"/><path d="M8 2v5M16 2v5M3 11h18M12 16h.01"/>',
  invitation:
    '<rect x="9" y="2" width="6" height="13" rx="3"/><path d="M5 11a7 7 0 0 0 14 0M12 19v3"/>',
};

function wrapSvg(width: number, height: number, body: string): string {
  const size = `width="${width}" height="${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

export function drawIcon(kind: WidgetContent['kind'], color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return wrapSvg(24, 24, `<g fill="none" ${stroke}>${ICON_SHAPES[kind]}</g>`);
}

/** As `components/common/Ring`. */
export function drawRing(size: number, fraction: number): string {
  const strokeWidth = size / 9;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const center = size / 2;
  const circle = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke-width="${strokeWidth}"`;
  return wrapSvg(
    size,
    size,
    `<circle ${circle} stroke="${brandColors.onGradient}" stroke-opacity="0.22"/>
    <circle ${circle} stroke="${brandColors.accent}" stroke-linecap="round"
      stroke-dasharray="${circumference * fraction} ${circumference}"
      transform="rotate(-90 ${center} ${center})"/>`,
  );
}

/** As `components/common/GradientSurface`. */
export function drawGradient(width: number, height: number, cornerRadius: number): string {
  const { gradientStart, gradientEnd, accent } = brandColors;
  const rectangle = `width="${width}" height="${height}" rx="${cornerRadius}"`;
  return wrapSvg(
    width,
    height,
    `<defs>
      <linearGradient id="base" x1="0" y1="1" x2="1" y2="0">
        <stop offset="0" stop-color="${gradientStart}"/>
        <stop offset="1" stop-color="${gradientEnd}"/>
      </linearGradient>
      <radialGradient id="glow" cx="1" cy="0" r="0.5">
        <stop offset="0" stop-color="${accent}" stop-opacity="0.78"/>
        <stop offset="0.5" stop-color="${accent}" stop-opacity="0.22"/>
        <stop offset="1" stop-color="${accent}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect ${rectangle} fill="url(#base)"/>
    <rect ${rectangle} fill="url(#glow)"/>`,
  );
}
