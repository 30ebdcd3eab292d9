const MIN_TYPO_LENGTH = 4;

/** A regular expression for `word` with one letter missing, added, replaced or transposed. */
function buildWordPattern(word: string): string {
  const letters = [...word];
  if (letters.length < MIN_TYPO_LENGTH) return word;
  const variants = letters.flatMap((letter, index) => {
    const before = letters.slice(0, index).join('');
    const [nextLetter = '', ...remainingLetters] = letters.slice(index + 1);
    const after = remainingLetters.join('');
    return [
      `${before}.?${nextLetter}${after}`,
      `${before}.${letter}${nextLetter}${after}`,
      `${before}${nextLetter}${letter}${after}`,
    ];
  });
  return `(${variants.join('|')})`;
}

/**
 * One PostgreSQL regular expression per word; each matches at the start of a word of a name.
 * `searchName` comes from `toSearchName`, so it contains no metacharacter.
 */
export function buildTypoPatterns(searchName: string): string[] {
  return searchName
    .split(' ')
    .filter(Boolean)
    .map((word) => `\\m${buildWordPattern(word)}`);
}
