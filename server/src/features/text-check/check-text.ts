import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

export type TextVerdict = { result: 'allow' } | { result: 'warn' | 'block'; rule: string };

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

export function checkText(text: string): TextVerdict {
  return profanityMatcher.hasMatch(text)
    ? { result: 'warn', rule: 'profanity' }
    : { result: 'allow' };
}
