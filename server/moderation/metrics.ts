import type { TextVerdict } from '../src/features/text-check/check-text.js';

export interface Outcome {
  isAbusive: boolean;
  result: TextVerdict['result'];
}

const divide = (numerator: number, denominator: number) =>
  denominator === 0 ? 0 : Number((numerator / denominator).toFixed(4));

/** A warning or a block counts as flagged. A rate whose denominator is 0 is reported as 0. */
export function computeMetrics(outcomes: Outcome[]) {
  const abusive = outcomes.filter(({ isAbusive }) => isAbusive);
  const harmless = outcomes.filter(({ isAbusive }) => !isAbusive);
  const truePositiveCount = abusive.filter(({ result }) => result !== 'allow').length;
  const falsePositiveCount = harmless.filter(({ result }) => result !== 'allow').length;
  const falseBlockCount = harmless.filter(({ result }) => result === 'block').length;
  const flaggedCount = truePositiveCount + falsePositiveCount;
  return {
    precision: divide(truePositiveCount, flaggedCount),
    recall: divide(truePositiveCount, abusive.length),
    f1: divide(2 * truePositiveCount, flaggedCount + abusive.length),
    falsePositiveRate: divide(falsePositiveCount, harmless.length),
    falseBlockRate: divide(falseBlockCount, harmless.length),
  };
}
