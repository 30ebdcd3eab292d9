import { CLAUSE_SEPARATOR } from '../normalize.js';
import { WORD_CLASSES } from '../rules/lexicon.js';

export const FEATURE_COUNT = 2 ** 19;

const CHARACTER_GRAM_LENGTHS = [3, 4, 5];
/** Character n-grams outnumber words by far and would otherwise dominate the vector. */
const CHARACTER_GRAM_VALUE = 0.35;
const CLASS_PAIR_DISTANCE = 5;

const classPatterns = Object.entries(WORD_CLASSES).map(
  ([name, source]) => [`<${name}>`, new RegExp(`^(?:${source})$`)] as const,
);
const findWordClass = (word: string) =>
  classPatterns.find(([, pattern]) => pattern.test(word))?.[0];

/** 32-bit FNV-1a, reduced to a feature index. */
function hashFeature(feature: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < feature.length; index++) {
    hash = Math.imul(hash ^ feature.charCodeAt(index), 0x01000193);
  }
  return ((hash >>> 19) ^ hash) & (FEATURE_COUNT - 1);
}

function listCharacterGrams(word: string): string[] {
  const padded = `^${word}$`;
  const grams: string[] = [];
  for (const length of CHARACTER_GRAM_LENGTHS) {
    for (let index = 0; index + length <= padded.length; index++) {
      grams.push(`#${padded.slice(index, index + length)}`);
    }
  }
  return grams;
}

function listWordGrams(words: string[]): string[] {
  const padded = ['^', ...words, '$'];
  return [
    ...words,
    ...padded.slice(1).map((word, index) => `${padded[index]} ${word}`),
    ...padded.slice(2).map((word, index) => `${padded[index]} ${padded[index + 1]} ${word}`),
  ];
}

/** Ordered pairs of nearby classes: "you … ugly" differs from "I … ugly" and "not … ugly". */
function listClassPairs(classes: (string | undefined)[]): string[] {
  return classes.flatMap((first, index) =>
    first
      ? classes
          .slice(index + 1, index + 1 + CLASS_PAIR_DISTANCE)
          .flatMap((second) => (second ? `${first}~${second}` : []))
      : [],
  );
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(' ').filter((word) => word !== CLAUSE_SEPARATOR && /[^_]/.test(word));
}

/** A sparse vector of unit length, by feature index. */
export function extractFeatures(originalWords: string[]): Map<number, number> {
  const classes = originalWords.map(findWordClass);
  // Identity words are replaced by their class, so that no group has a weight of its own.
  const words = originalWords.map((word, index) =>
    classes[index] === '<identity>' ? '<identity>' : word,
  );
  const classWords = words.map((word, index) => classes[index] ?? word);

  const features = new Map<number, number>();
  for (const gram of words.flatMap((word) =>
    word.startsWith('<') ? [] : listCharacterGrams(word),
  )) {
    features.set(hashFeature(gram), CHARACTER_GRAM_VALUE);
  }
  for (const gram of [
    ...listWordGrams(words),
    ...listWordGrams(classWords),
    ...listClassPairs(classes),
  ]) {
    features.set(hashFeature(gram), 1);
  }
  const norm = Math.hypot(...features.values());
  for (const [index, value] of features) features.set(index, value / norm);
  return features;
}
