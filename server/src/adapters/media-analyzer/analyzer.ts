import path from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import type { MediaAnalyzer } from './types.js';

const WORKER_PATH = fileURLToPath(
  new URL(`./analyzer.worker${path.extname(import.meta.url)}`, import.meta.url),
);

/** A child process, started on first use, so that a decoder crash cannot stop the server. */
export function createMediaAnalyzer(): MediaAnalyzer {
  const pool = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: { execArgv: process.execArgv },
  });
  return {
    analyzeImage: async (imagePath) =>
      await pool.exec<MediaAnalyzer['analyzeImage']>('analyzeImage', [imagePath]),
    hashImage: async (imagePath) =>
      await pool.exec<MediaAnalyzer['hashImage']>('hashImage', [imagePath]),
    readImageText: async (imagePath) =>
      await pool.exec<MediaAnalyzer['readImageText']>('readImageText', [imagePath]),
    convertHeic: async (inputPath, outputPath) =>
      await pool.exec<MediaAnalyzer['convertHeic']>('convertHeic', [inputPath, outputPath]),
    async close() {
      await pool.terminate();
    },
  };
}
