export const TEXT_RULES = [
  'grooming',
  'threat',
  'self_harm_incitement',
  'slur',
  'sexual_solicitation',
  'scam',
  'private_information',
  'off_platform_contact',
  'blocked_term',
  'insult',
  'profanity',
  'classifier',
  'self_harm',
] as const;
export type TextRule = (typeof TEXT_RULES)[number];

/**
 * Phrases are regular expressions over normalized text: lower-case words without accents or
 * apostrophes. Put an optional word's space inside its group, as in `(very )?good`.
 */
export type RulePhrases = Partial<Record<TextRule, string[]>>;

/** Asserts that the clause ends here, apart from filler words. */
export const CLAUSE_END = String.raw`(?=$|\s\.|\s(?:lol|lmao|already|now|please|ya|bro|loser|bitch|idiot)\b)`;
export const CLAUSE_START = String.raw`(?<=^|\.\s)`;

/** Up to `maxCount` words of one clause. */
export const skipWords = (maxCount: number) => String.raw`(?:\w+\s){0,${maxCount}}`;

/** A group of alternatives from a comma-separated list. */
export const anyOf = (list: string) => `(?:${list.trim().split(/,\s+/).join('|')})`;

/** Asserts that none of the listed phrases comes directly before. */
export const notAfter = (list: string) => String.raw`(?<!\b${anyOf(list)}\s)`;
export const notBefore = (list: string) => String.raw`(?!\s${anyOf(list)}\b)`;

/** Matches whole words only. A space is optional, because spelled-out text loses its spaces. */
export function compilePhrases(phrases: string[]): RegExp {
  const source = phrases.join('|').replaceAll(' ', ' ?');
  return new RegExp(String.raw`(?<!\S)(?:${source})(?!\S)`, 'g');
}
