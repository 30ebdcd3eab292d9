import { CLAUSE_SEPARATOR } from '../normalize.js';
import { findWordClass, HOSTILE_CLASSES } from './word-classes.js';

export const FEATURE_COUNT = 2 ** 19;

const CHARACTER_GRAM_LENGTHS = [3, 4, 5];
/** Character n-grams outnumber words by far and would otherwise dominate the vector. */
const CHARACTER_GRAM_VALUE = 0.5;
const CLASS_FEATURE_VALUE = 1.5;
const CLASS_PAIR_DISTANCE = 3;
const NEGATION_DISTANCE = 3;
/** Whom a text is about, in order of precedence. */
const TARGET_CLASSES = ['addressee', 'identity', 'thirdPerson', 'speaker'];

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

/** A hostile or praising word shortly after a negation gets a class of its own. */
function listWordClasses(words: string[]): (string | undefined)[] {
  const classes = words.map(findWordClass);
  return classes.map((name, index) => {
    const isPolar = name === 'praise' || name === 'pejorative' || name === 'insult';
    const isNegated = classes
      .slice(Math.max(0, index - NEGATION_DISTANCE), index)
      .includes('negation');
    return isPolar && isNegated ? `not_${name}` : name;
  });
}

/** The classes, and their ordered pairs: "you … ugly" differs from "I … ugly". */
function listClassFeatures(classes: (string | undefined)[]): string[] {
  const names = classes.filter((name) => name !== undefined);
  const pairs = names.flatMap((first, index) =>
    names.slice(index + 1, index + 1 + CLASS_PAIR_DISTANCE).map((second) => `${first}~${second}`),
  );
  const target = TARGET_CLASSES.find((name) => names.includes(name));
  const hostileCount = Math.min(2, names.filter((name) => HOSTILE_CLASSES.has(name)).length);
  const hasPraise = names.includes('praise');
  return [
    ...names.map((name) => `<${name}>`),
    ...pairs,
    `=${target} ${hostileCount}`,
    `=${hostileCount} ${hasPraise}`,
    `=${target} ${hostileCount} ${hasPraise} ${names.includes('topic')}`,
  ];
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(' ').filter((word) => word !== CLAUSE_SEPARATOR && /[^_]/.test(word));
}

/** A sparse vector of unit length, by feature index. */
export function extractFeatures(originalWords: string[]): Map<number, number> {
  const classes = listWordClasses(originalWords);
  // Identity words are replaced by their class, so that no group has a weight of its own.
  const words = originalWords.map((word, index) =>
    classes[index] === 'identity' ? '<identity>' : word,
  );
  const classWords = words.map((word, index) => (classes[index] ? `<${classes[index]}>` : word));

  const features = new Map<number, number>();
  const addFeatures = (names: string[], value: number) =>
    names.forEach((name) => features.set(hashFeature(name), value));
  addFeatures(
    words.filter((word) => !word.startsWith('<')).flatMap(listCharacterGrams),
    CHARACTER_GRAM_VALUE,
  );
  addFeatures([...listWordGrams(words), ...listWordGrams(classWords)], 1);
  addFeatures(listClassFeatures(classes), CLASS_FEATURE_VALUE);

  const norm = Math.hypot(...features.values());
  for (const [index, value] of features) features.set(index, value / norm);
  return features;
}
