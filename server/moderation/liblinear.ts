import { execFileSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  extractFeatures,
  FEATURE_COUNT,
  splitWords,
} from '../src/features/text-check/classifier/features.js';
import type { ClassifierWeights } from '../src/features/text-check/classifier/model.js';
import { prepareText } from '../src/features/text-check/prepare-text.js';
import type { Example } from './examples.js';

const REGULARIZATION_COST = 1.25;
const MAX_INT8 = 127;
const WRITE_BATCH_SIZE = 5000;

/** One line of LIBSVM format, whose indexes start at 1 and ascend. */
export function encodeExample({ text, isAbusive }: Example): string {
  const features = [...extractFeatures(splitWords(prepareText(text).primaryText))]
    .sort(([first], [second]) => first - second)
    .map(([index, value]) => `${index + 1}:${value.toFixed(3)}`);
  return `${isAbusive ? 1 : -1} ${features.join(' ')}\n`;
}

/** The weights follow the line `w`, and the bias comes last. With labels ±1, 1 is positive. */
function parseModel(modelText: string): ClassifierWeights {
  const values = modelText
    .slice(modelText.indexOf('\nw\n') + 3)
    .trim()
    .split('\n')
    .map(Number);
  const bias = values.pop() ?? 0;
  // The few largest weights are clipped, which leaves more precision for all others.
  const sortedMagnitudes = Float64Array.from(values, Math.abs).sort();
  const weightScale = (sortedMagnitudes.at(-5) ?? 1) / MAX_INT8;
  const weights = new Int8Array(FEATURE_COUNT);
  weights.set(
    values.map((value) => Math.max(-MAX_INT8, Math.min(MAX_INT8, Math.round(value / weightScale)))),
  );
  return { bias, weightScale, weights };
}

/** L2-regularized logistic regression. LIBLINEAR's solver 7 uses a fixed random sequence. */
export function fitModel(encodedExamples: string[]): ClassifierWeights {
  const directory = mkdtempSync(path.join(tmpdir(), 'footlight-train-'));
  const [dataPath, modelPath] = [path.join(directory, 'data'), path.join(directory, 'model')];
  try {
    for (let index = 0; index < encodedExamples.length; index += WRITE_BATCH_SIZE) {
      appendFileSync(dataPath, encodedExamples.slice(index, index + WRITE_BATCH_SIZE).join(''));
    }
    execFileSync('liblinear-train', [
      '-q',
      '-s',
      '7',
      '-B',
      '1',

      '-c',
      String(REGULARIZATION_COST),
      dataPath,
      modelPath,
    ]);
    return parseModel(readFileSync(modelPath, 'utf8'));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
