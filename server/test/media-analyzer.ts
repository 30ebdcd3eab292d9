import { hashImage } from '../src/adapters/media-analyzer/perceptual-hash.js';
import type { MediaAnalyzer } from '../src/adapters/media-analyzer/types.js';

/** Finds no nudity and no text in any image; spy on a method for another result. Hashes are real. */
export function createFakeMediaAnalyzer(): MediaAnalyzer {
  return {
    analyzeImage: () => Promise.resolve({ nudityScore: 0 }),
    hashImage,
    readImageText: () => Promise.resolve([]),
    convertHeic: () => Promise.reject(new Error('convertHeic needs the real MediaAnalyzer')),
    close: () => Promise.resolve(),
  };
}
