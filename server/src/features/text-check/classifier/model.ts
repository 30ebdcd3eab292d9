import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { extractFeatures, splitWords } from './features.js';

/** Outside `src`, like the migrations, so that the path also holds for `dist`. */
const MODEL_DIRECTORY = new URL('../../../../moderation/model/', import.meta.url);
export const WEIGHTS_URL = new URL('weights.bin', MODEL_DIRECTORY);
export const PARAMETERS_URL = new URL('parameters.json', MODEL_DIRECTORY);

/** A longer text is scored in windows, so that padding cannot dilute an insult. */
const WINDOW_WORD_COUNT = 40;

const parametersSchema = z.object({
  bias: z.number(),
  weightScale: z.number(),
  threshold: z.number(),
});

export interface ClassifierWeights {
  bias: number;
  /** Each is multiplied by `weightScale`. */
  weights: Int8Array;
  weightScale: number;
}

interface ClassifierModel extends ClassifierWeights {
  /** The lowest score that warns. */
  threshold: number;
}

let cachedModel: ClassifierModel | undefined;

export function getClassifierModel(): ClassifierModel {
  return (cachedModel ??= {
    ...parametersSchema.parse(JSON.parse(readFileSync(PARAMETERS_URL, 'utf8'))),
    weights: new Int8Array(readFileSync(WEIGHTS_URL)),
  });
}

function scoreWords(model: ClassifierWeights, words: string[]): number {
  let sum = 0;
  for (const [index, value] of extractFeatures(words)) sum += (model.weights[index] ?? 0) * value;
  return 1 / (1 + Math.exp(-(sum * model.weightScale + model.bias)));
}

/** Logistic regression: from 0 for harmless text to 1 for abuse. */
export function scoreText(model: ClassifierWeights, normalizedText: string): number {
  const words = splitWords(normalizedText);
  const windowCount = Math.ceil(words.length / WINDOW_WORD_COUNT);
  const windowLength = Math.ceil(words.length / windowCount);
  let score = 0;
  for (let index = 0; index < words.length; index += windowLength) {
    score = Math.max(score, scoreWords(model, words.slice(index, index + windowLength)));
  }
  return score;
}
