import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  PARAMETERS_URL,
  scoreText,
  WEIGHTS_URL,
} from '../src/features/text-check/classifier/model.js';
import { prepareText } from '../src/features/text-check/prepare-text.js';
import { getPathArgument } from './arguments.js';
import { readExamples, type Example } from './examples.js';
import { encodeExample, fitModel } from './liblinear.js';
import { computeMetrics } from './metrics.js';

/** Every `stride`th row is used. Davidson labels in-group slang as offensive, so it counts less. */
const CORPORA = [
  { fileName: 'wikipedia_toxic.csv', stride: 1 },
  { fileName: 'civil_comments_toxic.csv', stride: 2 },
  { fileName: 'davidson.csv', stride: 4 },
  { fileName: 'goemotions_positive.csv', stride: 1 },
  { fileName: 'identity_templates.csv', stride: 3 },
];
/** LIBLINEAR has no instance weights, so the few fan-chat examples are repeated. */
const FAN_CHAT_REPEAT_COUNT = 8;
const VALIDATION_STRIDE = 4;
/** Of the held-out friendly lines. The rules add to it, and the product's limit is 4%. */
const TARGET_FALSE_POSITIVE_RATE = 0.03;

function encodeFanChat(examples: Example[]): string[] {
  return examples.flatMap((example) =>
    Array<string>(FAN_CHAT_REPEAT_COUNT).fill(encodeExample(example)),
  );
}

/** Fits a model without a part of the fan-chat examples, and picks the threshold on that part. */
function selectThreshold(corpusLines: string[], fanChat: Example[]): number {
  const isHeldOut = (index: number) => index % VALIDATION_STRIDE === 0;
  const model = fitModel([
    ...corpusLines,
    ...encodeFanChat(fanChat.filter((_, index) => !isHeldOut(index))),
  ]);
  const scored = fanChat
    .filter((_, index) => isHeldOut(index))
    .map(({ text, isAbusive }) => ({
      isAbusive,
      score: scoreText(model, prepareText(text).primaryText),
    }));
  const friendlyScores = scored
    .filter(({ isAbusive }) => !isAbusive)
    .map(({ score }) => score)
    .sort((first, second) => second - first);
  const threshold =
    friendlyScores[Math.floor(friendlyScores.length * TARGET_FALSE_POSITIVE_RATE)] ?? 1;
  const metrics = computeMetrics(
    scored.map(({ isAbusive, score }) => ({
      isAbusive,
      result: score > threshold ? 'warn' : 'allow',
    })),
  );
  console.log(`Classifier alone on ${scored.length} held-out lines: ${JSON.stringify(metrics)}`);
  return Number(threshold.toFixed(3));
}

const corpusDirectory = getPathArgument('npm run moderation:train -- TRAINING_DIRECTORY');
const corpusLines = CORPORA.flatMap(({ fileName, stride }) =>
  readExamples(path.join(corpusDirectory, fileName))
    .filter((_, index) => index % stride === 0)
    .map(encodeExample),
);
const fanChat = readExamples(new URL('data/fan-chat-training.csv', import.meta.url));

const threshold = selectThreshold(corpusLines, fanChat);
const { weights, ...parameters } = fitModel([...corpusLines, ...encodeFanChat(fanChat)]);
writeFileSync(WEIGHTS_URL, weights);
writeFileSync(PARAMETERS_URL, `${JSON.stringify({ ...parameters, threshold }, null, 2)}\n`);
console.log(`Trained on ${corpusLines.length + fanChat.length} examples; threshold ${threshold}`);
