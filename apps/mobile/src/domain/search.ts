/** Text matching that ignores case and accents. */

const NON_ASCII_PATTERN = /[^\0-\x7f]/gu;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to the ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Decomposing each distinct character once is faster than decomposing every text. */
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const base = character.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
    folded = REPLACEMENTS[base] ?? base;
    foldedCharacters.set(character, folded);
  }
  return folded;
}

export function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, foldCharacter);
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when `normalizedText` contains every one of `terms`, in any order. */
export function containsTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}
