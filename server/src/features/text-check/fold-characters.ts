import { confusablesMap } from 'confusables';

export interface TextSpan {
  /** UTF-16 offsets into the original text; `end` is exclusive. */
  start: number;
  end: number;
}

export interface FoldedText {
  text: string;
  /** For each code unit of `text`, and for its end, the offset in the original text. */
  offsets: number[];
}

/** Combining marks, zero-width characters and the blank Hangul fillers. */
const INVISIBLE_PATTERN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const APOSTROPHES = '’‘ʼ´';
/** Some ligatures decompose into whole phrases, which would multiply the work of the check. */
const MAX_EXPANSION_LENGTH = 4;

function foldCharacter(character: string): string {
  if (character <= '\u007f') return character.toLowerCase();
  if (APOSTROPHES.includes(character)) return "'";
  const parts = [...character.normalize('NFKD').replace(INVISIBLE_PATTERN, '')];
  if (parts.length > MAX_EXPANSION_LENGTH) return character;
  return parts
    .map((part) => (/[\p{L}\u{1f150}-\u{1f189}]/u.test(part) && confusablesMap.get(part)) || part)
    .join('')
    .toLowerCase();
}

/** Lower case, with look-alike letters replaced and without accents or invisible characters. */
export function foldCharacters(originalText: string): FoldedText {
  let text = '';
  let offset = 0;
  const offsets: number[] = [];
  for (const character of originalText) {
    text += foldCharacter(character);
    while (offsets.length < text.length) offsets.push(offset);
    offset += character.length;
  }
  return { text, offsets: [...offsets, offset] };
}

export function getOriginalSpan({ offsets }: FoldedText, index: number, length: number): TextSpan {
  return { start: offsets[index] ?? 0, end: offsets[index + length] ?? 0 };
}
