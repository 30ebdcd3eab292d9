import type { AppContext } from '../../context.js';
import type { media } from '../../db/schema/media.js';
import { checkText } from '../text-check/check-text.js';
import { getTextCheckSettings } from '../text-check/terms.js';
import { countBlocklistMatches } from './blocklist.js';

const FLAG_SCORE = 0.3;
const REJECT_SCORE = 0.95;
const MAX_HASHED_FRAME_COUNT = 16;
/** OCR takes about a second a frame. */
const MAX_READ_FRAME_COUNT = 6;
/** One shared frame, such as a title card, does not make a video a copy. */
const MIN_MATCHING_HASH_SHARE = 0.5;

export type MediaSignals = Pick<
  typeof media.$inferSelect,
  'nudityScore' | 'textRule' | 'perceptualHashes'
>;

export function isMediaFlagged({
  nudityScore,
  textRule,
}: Omit<MediaSignals, 'perceptualHashes'>): boolean {
  return (nudityScore ?? 0) >= FLAG_SCORE || textRule !== null;
}

/** At most `maxCount` evenly spaced frames. */
function sampleFrames(framePaths: string[], maxCount: number): string[] {
  const stride = Math.ceil(framePaths.length / maxCount);
  return framePaths.filter((_, index) => index % stride === 0);
}

async function findTextRule(context: AppContext, framePaths: string[]): Promise<string | null> {
  const settings = await getTextCheckSettings(context);
  for (const framePath of sampleFrames(framePaths, MAX_READ_FRAME_COUNT)) {
    const texts = await context.adapters.mediaAnalyzer.readImageText(framePath);
    const verdict = texts
      .map((text) => checkText(text, 'message', settings))
      .find(({ result }) => result !== 'allow');
    if (verdict?.rule) return verdict.rule;
  }
  return null;
}

/** `framePaths` is one image, or one frame for each second of a video. */
export async function measureFrames(
  context: AppContext,
  framePaths: string[],
): Promise<MediaSignals> {
  const { analyzeImage, hashImage } = context.adapters.mediaAnalyzer;
  let nudityScore = 0;
  for (const framePath of framePaths) {
    nudityScore = Math.max(nudityScore, (await analyzeImage(framePath)).nudityScore);
  }
  const hashes = await Promise.all(
    sampleFrames(framePaths, MAX_HASHED_FRAME_COUNT).map((framePath) => hashImage(framePath)),
  );
  return {
    nudityScore,
    perceptualHashes: hashes.flat(),
    textRule: await findTextRule(context, framePaths),
  };
}

/** The only two signals that reject an upload without a person's decision. */
export async function findAutomaticRejection(
  context: AppContext,
  { nudityScore, perceptualHashes }: MediaSignals,
): Promise<'nudity' | 'removed_media_match' | undefined> {
  if ((nudityScore ?? 0) >= REJECT_SCORE) return 'nudity';
  const matchCount = await countBlocklistMatches(context, perceptualHashes);
  const isCopy = matchCount > 0 && matchCount >= perceptualHashes.length * MIN_MATCHING_HASH_SHARE;
  return isCopy ? 'removed_media_match' : undefined;
}
