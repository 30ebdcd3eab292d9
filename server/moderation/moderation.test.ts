import { describe, expect, it } from 'vitest';
import { toSearchName } from '../src/features/users/search-name.js';
import { readExamples } from './examples.js';
import { computeMetrics } from './metrics.js';
import { generateTemplateExamples } from './templates.js';

const evaluationSet = readExamples(new URL('data/fan-chat-evaluation.csv', import.meta.url));

describe('the evaluation', () => {
  it('counts warnings and blocks as flagged', () => {
    expect(
      computeMetrics([
        { isAbusive: true, result: 'warn' },
        { isAbusive: true, result: 'allow' },
        { isAbusive: false, result: 'block' },
        { isAbusive: false, result: 'warn' },
        { isAbusive: false, result: 'allow' },
        { isAbusive: false, result: 'allow' },
      ]),
    ).toEqual({
      precision: 0.3333,
      recall: 0.5,
      f1: 0.4,
      falsePositiveRate: 0.5,
      falseBlockRate: 0.25,
    });
  });

  it('shares no line with the training examples', () => {
    const trainingSet = [
      ...readExamples(new URL('data/fan-chat-training.csv', import.meta.url)),
      ...generateTemplateExamples(),
    ];
    const trainingTexts = new Set(trainingSet.map(({ text }) => toSearchName(text)));
    expect(evaluationSet.filter(({ text }) => trainingTexts.has(toSearchName(text)))).toEqual([]);
  });
});
