import { foldCharacters } from './fold-characters.js';
import { normalizeText, type NormalizedText } from './normalize.js';
import { ALLOWED_PHRASES } from './rules/allowed.js';
import { compilePhrases } from './rules/pattern.js';

const ALLOWED_PATTERN = compilePhrases(ALLOWED_PHRASES);

/** Overwrites the matches with underscores, which keeps every offset. */
function maskPhrases(normalized: NormalizedText, pattern: RegExp | undefined): NormalizedText {
  if (!pattern) return normalized;
  return {
    ...normalized,
    text: normalized.text.replace(pattern, (match) => match.replace(/\S/g, '_')),
  };
}

/** Normalization and the allow-list: the steps that checking and training share. */
export function prepareText(text: string, allowedTerms?: RegExp) {
  const folded = foldCharacters(text);
  const [primary, ...alternates] = normalizeText(folded);
  const maskAllowed = (variant: NormalizedText) =>
    maskPhrases(maskPhrases(variant, allowedTerms), ALLOWED_PATTERN);
  const maskedPrimary = maskAllowed(primary);
  return {
    folded,
    primaryText: maskedPrimary.text,
    variants: [maskedPrimary, ...alternates.map(maskAllowed)],
  };
}
