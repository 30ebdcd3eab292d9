import type { MediaAnalyzer } from '../src/adapters/media-analyzer/types.js';

/** Scores every image as harmless. Spy on `analyzeImage` to return another score. */
export function createFakeMediaAnalyzer(): MediaAnalyzer {
  return {
    analyzeImage: () => Promise.resolve({ nudityScore: 0 }),
    convertHeic: () => Promise.reject(new Error('convertHeic needs the real MediaAnalyzer')),
    close: () => Promise.resolve(),
  };
}
