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
import { generateIdentityExamples, generateTemplateExamples } from './templates.js';

/** Every `stride`th row is used. Davidson labels in-group slang as offensive, so it counts less. */
const CORPORA = [
  { fileName: 'wikipedia_toxic.csv', stride: 1 },
  { fileName: 'civil_comments_toxic.csv', stride: 2 },
  { fileName: 'davidson.csv', stride: 6 },
  { fileName: 'goemotions_positive.csv', stride: 1 },
  { fileName: 'identity_templates.csv', stride: 2 },
];
/** Longer comments are unlike chat. */
const MAX_CORPUS_TEXT_LENGTH = 160;
/** LIBLINEAR has no instance weights, so the examples from fan chat are repeated. */
const FAN_CHAT_REPEAT_COUNT = 24;
const TEMPLATE_REPEAT_COUNT = 8;
const IDENTITY_REPEAT_COUNT = 2;
const FOLD_COUNT = 4;
/** The product's limit, applied to the friendly training lines, many of which resemble abuse. */
const TARGET_FALSE_POSITIVE_RATE = 0.04;

function encodeRepeated(examples: Example[], repeatCount: number): string[] {
  return examples.flatMap((example) => Array<string>(repeatCount).fill(encodeExample(example)));
}

/** Scores each fan-chat example with a model that was fitted without it. */
function crossValidate(baseLines: string[], fanChat: Example[]) {
  return Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const trainingExamples = fanChat.filter((_, index) => index % FOLD_COUNT !== foldIndex);
    const model = fitModel([
      ...baseLines,
      ...encodeRepeated(trainingExamples, FAN_CHAT_REPEAT_COUNT),
    ]);
    return fanChat
      .filter((_, index) => index % FOLD_COUNT === foldIndex)
      .map(({ text, isAbusive }) => ({
        isAbusive,
        score: scoreText(model, prepareText(text).primaryText),
      }));
  });
}

function selectThreshold(scored: ReturnType<typeof crossValidate>): number {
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
  console.log(`Classifier alone, cross-validated: ${JSON.stringify(metrics)}`);
  return Number(threshold.toFixed(3));
}

const corpusDirectory = getPathArgument('npm run moderation:train -- TRAINING_DIRECTORY');
const corpus = CORPORA.flatMap(({ fileName, stride }) =>
  readExamples(path.join(corpusDirectory, fileName))
    .filter(({ text }) => text.length <= MAX_CORPUS_TEXT_LENGTH)
    .filter((_, index) => index % stride === 0),
);
const templates = generateTemplateExamples();
const fanChat = readExamples(new URL('data/fan-chat-training.csv', import.meta.url));
const baseLines = [
  ...corpus.map(encodeExample),
  ...encodeRepeated(generateIdentityExamples(corpus), IDENTITY_REPEAT_COUNT),
  ...encodeRepeated(templates, TEMPLATE_REPEAT_COUNT),
];

const threshold = selectThreshold(crossValidate(baseLines, fanChat));
const { weights, ...parameters } = fitModel([
  ...baseLines,
  ...encodeRepeated(fanChat, FAN_CHAT_REPEAT_COUNT),
]);
writeFileSync(WEIGHTS_URL, weights);
writeFileSync(PARAMETERS_URL, `${JSON.stringify({ ...parameters, threshold }, null, 2)}\n`);
console.log(
  `Trained on ${corpus.length} corpus rows, ${fanChat.length} fan-chat lines and ${templates.length} template lines; threshold ${threshold}`,
);
