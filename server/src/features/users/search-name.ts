/** Lower case without accents or punctuation: "Zoë  O'Neil" becomes "zoe oneil". */
export function toSearchName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđıß]/g, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
    .replace(/[\s-]+/g, ' ')
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .trim();
}

const UNDECOMPOSABLE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };
