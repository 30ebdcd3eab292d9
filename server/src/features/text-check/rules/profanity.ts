import { DataSet, englishDataset, RegExpMatcher } from 'obscenity';

/** Entries of the word list that are also names or ordinary words, in English or Spanish. */
const AMBIGUOUS_WORDS = new Set(
  'abo abeed anal cock cum dick dyke hooker negro prick scat sex tit'.split(' '),
);

const matcher = new RegExpMatcher(
  new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => AMBIGUOUS_WORDS.has(metadata?.originalWord ?? ''))
    .build(),
);
const INFLECTION_PATTERN = /^(?:s|es|ed|er|ers|ing|ty|y|hole|head)?(?: |$)/;

/** Whether normalized text has a profane word. A match inside a longer word does not count. */
export function hasProfanity(text: string): boolean {
  return matcher
    .getAllMatches(text)
    .some(
      ({ startIndex, endIndex }) =>
        (text[startIndex - 1] ?? ' ') === ' ' &&
        INFLECTION_PATTERN.test(text.slice(endIndex + 1, endIndex + 7)),
    );
}
