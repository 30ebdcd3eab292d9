import { getOriginalSpan, type FoldedText, type TextSpan } from './fold-characters.js';
import { ABBREVIATIONS, MASKABLE_WORDS } from './rules/spellings.js';

interface Token extends TextSpan {
  value: string;
}

/** One interpretation of a text: canonical words, and `.` between clauses, joined by spaces. */
export interface NormalizedText {
  text: string;
  tokens: Token[];
}

export const CLAUSE_SEPARATOR = '.';

/** A word with the symbols that replace letters, or punctuation that ends a clause. */
const TOKEN_PATTERN =
  /(?:[\p{L}\p{N}$]|@(?=[s$]{2}))(?:[\p{L}\p{N}$]|['!@*]{1,4}(?=[\p{L}$])|\*{2,4})*|[.!?,;:](?=\s)/gu;
const QUANTITY_PATTERN = /^\$?\d+(?:st|nd|rd|th|am|pm|yo|[xkms])?$/;
const LETTER_SUBSTITUTES: Record<string, string> = {
  '0': 'o',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '7': 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};
const MIN_SPELLED_LETTERS = 3;
const SINGLE_LETTER_WORDS = new Set(['a', 'i', 'u', 'r']);

/** The choices that are ambiguous. Rules run on both variants, the classifier on the first. */
interface Variant {
  digitOneLetter: string;
  /** What a letter repeated three or more times becomes. */
  repeatReplacement: string;
  /** Whether "a" in "a b c" is the article rather than the first letter. */
  keepsLeadingWords: boolean;
}

const PRIMARY_VARIANT: Variant = {
  digitOneLetter: 'i',
  repeatReplacement: '$1',
  keepsLeadingWords: true,
};
const ALTERNATE_VARIANT: Variant = {
  digitOneLetter: 'l',
  repeatReplacement: '$1$1',
  keepsLeadingWords: false,
};

function splitTokens(folded: FoldedText): Token[] {
  return [...folded.text.matchAll(TOKEN_PATTERN)].map((match) => ({
    value: /^[.!?,;:]/.test(match[0]) ? CLAUSE_SEPARATOR : match[0].replaceAll("'", ''),
    ...getOriginalSpan(folded, match.index, match[0].length),
  }));
}

/** Joins a word that is spelled out, such as "w o r d" or "w.o.r.d". */
function joinSpelledWords(tokens: Token[], variant: Variant): Token[] {
  const groups: Token[][] = [];
  let letters: Token[] | undefined;
  for (const token of tokens) {
    const isLetter = token.value.length === 1 && token.value !== CLAUSE_SEPARATOR;
    if (letters && isLetter) {
      letters.push(token);
      continue;
    }
    const isLeadingWord = variant.keepsLeadingWords && SINGLE_LETTER_WORDS.has(token.value);
    letters = isLetter && !isLeadingWord ? [token] : undefined;
    groups.push(letters ?? [token]);
  }
  return groups.flatMap((group) => {
    const [first, last] = [group[0], group.at(-1)];
    if (!first || !last || group.length < MIN_SPELLED_LETTERS) return group;
    return { value: group.map(({ value }) => value).join(''), start: first.start, end: last.end };
  });
}

function unmaskWord(word: string): string {
  const isMatch = (candidate: string) =>
    candidate.length === word.length &&
    [...word].every((letter, index) => letter === '*' || letter === candidate[index]);
  return MASKABLE_WORDS.find(isMatch) ?? word.replace(/\*+/g, ' ').trim();
}

function normalizeWord(word: string, variant: Variant): string {
  if (QUANTITY_PATTERN.test(word)) return word;
  const letters = (word.includes('*') ? unmaskWord(word) : word)
    .replace(/[013457@$!]/g, (symbol) => LETTER_SUBSTITUTES[symbol] ?? variant.digitOneLetter)
    .replace(/([a-z])\1{2,}/g, variant.repeatReplacement);
  return ABBREVIATIONS.get(letters) ?? letters;
}

function normalizeTokens(rawTokens: Token[], variant: Variant): NormalizedText {
  const tokens = joinSpelledWords(rawTokens, variant).map((token) => ({
    ...token,
    value: normalizeWord(token.value, variant),
  }));
  return { text: tokens.map(({ value }) => value).join(' '), tokens };
}

/** Returns the primary interpretation, followed by the alternate one if it differs. */
export function normalizeText(folded: FoldedText): [NormalizedText, ...NormalizedText[]] {
  const tokens = splitTokens(folded);
  const primary = normalizeTokens(tokens, PRIMARY_VARIANT);
  const alternate = normalizeTokens(tokens, ALTERNATE_VARIANT);
  return alternate.text === primary.text ? [primary] : [primary, alternate];
}

/** Where the matches of the global `pattern` in `normalized` are in the original text. */
export function findSpans(normalized: NormalizedText, pattern: RegExp): TextSpan[] {
  const spans: TextSpan[] = [];
  let tokenIndex = 0;
  let tokenOffset = 0;
  const findToken = (offset: number) => {
    let token = normalized.tokens[tokenIndex];
    while (token && tokenOffset + token.value.length < offset) {
      tokenOffset += token.value.length + 1;
      token = normalized.tokens[++tokenIndex];
    }
    return token;
  };
  for (const match of normalized.text.matchAll(pattern)) {
    const first = findToken(match.index);
    const last = findToken(match.index + match[0].length);
    if (first && last) spans.push({ start: first.start, end: last.end });
  }
  return spans;
}
