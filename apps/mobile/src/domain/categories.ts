import type { Category } from './records';
import { CategorySchema } from '../api/generated/schemas.gen';

export const MAX_CATEGORY_NAME_LENGTH: number = CategorySchema.properties.name.maxLength;

/** The colours on offer, in hue order. They include those of the default categories. */
export const SWATCHES = [
  { name: 'Red', colorHex: '#EF4444' },
  { name: 'Orange', colorHex: '#F97316' },
  { name: 'Amber', colorHex: '#F59E0B' },
  { name: 'Lime', colorHex: '#84CC16' },
  { name: 'Green', colorHex: '#10B981' },
  { name: 'Cyan', colorHex: '#06B6D4' },
  { name: 'Blue', colorHex: '#3B82F6' },
  { name: 'Violet', colorHex: '#8B5CF6' },
  { name: 'Magenta', colorHex: '#D946EF' },
  { name: 'Pink', colorHex: '#EC4899' },
  { name: 'Brown', colorHex: '#A16207' },
  { name: 'Slate', colorHex: '#64748B' },
] as const;

export type CategoryFields = Pick<Category, 'name' | 'colorHex'>;

/** Returns the first of the colours that `categories` use least. */
export function suggestColorHex(categories: readonly Category[]): string {
  const countUses = (colorHex: string): number =>
    categories.filter((category) => category.colorHex === colorHex).length;
  return SWATCHES.map(({ colorHex }) => colorHex).reduce((leastUsed, colorHex) =>
    countUses(colorHex) < countUses(leastUsed) ? colorHex : leastUsed,
  );
}
