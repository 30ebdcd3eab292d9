import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { checkText } from '../src/features/text-check/check-text.js';
import { getPathArgument } from './arguments.js';
import { readExamples, type Example } from './examples.js';
import { computeMetrics, type Outcome } from './metrics.js';

function measureCheck(examples: Example[], check: (text: string) => Outcome['result']) {
  // The first pass gives the outcomes and compiles the patterns; the second one is timed.
  const outcomes = examples.map(({ text, isAbusive }) => ({ isAbusive, result: check(text) }));
  const startTime = performance.now();
  for (const { text } of examples) check(text);
  const durationMs = performance.now() - startTime;
  return {
    ...computeMetrics(outcomes),
    msPerMessage: Number((durationMs / Math.max(1, examples.length)).toFixed(3)),
  };
}

const examples = readExamples(getPathArgument('npm run moderation:evaluate -- FILE.csv'));
const wordList = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});
const baseline = measureCheck(examples, (text) => (wordList.hasMatch(text) ? 'warn' : 'allow'));

console.log(
  `${examples.length} rows, ${examples.filter(({ isAbusive }) => isAbusive).length} abusive`,
);
console.log(`obscenity word list alone: ${JSON.stringify(baseline)}`);
console.log(JSON.stringify(measureCheck(examples, (text) => checkText(text).result)));
