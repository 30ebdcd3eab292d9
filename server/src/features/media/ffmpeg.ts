import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';

export const MAX_VIDEO_SECONDS = 300;

const runProgram = promisify(execFile);
/** Other demuxers, such as playlists, could make ffmpeg read files or hosts named by an upload. */
const INPUT_OPTIONS = [
  '-v',
  'error',
  '-protocol_whitelist',
  'file',
  '-format_whitelist',
  'mov,matroska',
];
const SCALE_FILTER =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";

const probeSchema = z.object({
  streams: z.array(z.object({ width: z.number() })).min(1),
  // A WebM written by a live recorder declares no duration.
  format: z.object({ duration: z.coerce.number().default(0) }),
});

export function isProgramMissing(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Rejects when the file has no video stream. */
export async function probeDurationSeconds(videoPath: string): Promise<number> {
  const { stdout } = await runProgram('ffprobe', [
    ...INPUT_OPTIONS,
    '-select_streams',
    'v:0',
    '-show_entries',
    'stream=width:format=duration',
    '-of',
    'json',
    videoPath,
  ]);
  return probeSchema.parse(JSON.parse(stdout)).format.duration;
}

/** Stops just past `MAX_VIDEO_SECONDS`, so that the caller can detect a longer video. */
export async function transcodeVideo(inputPath: string, outputPath: string): Promise<void> {
  await runProgram('ffmpeg', [
    ...INPUT_OPTIONS,
    '-y',
    '-i',
    inputPath,
    '-t',
    String(MAX_VIDEO_SECONDS + 2),
    ...['-map', '0:v:0', '-map', '0:a:0?', '-map_metadata', '-1', '-map_chapters', '-1'],
    ...[
      '-vf',
      SCALE_FILTER,
      '-fpsmax',
      '60',
      '-c:v',
      'libx264',
      '-preset',
      'veryfast',
      '-pix_fmt',
      'yuv420p',
    ],
    ...['-c:a', 'aac', '-movflags', '+faststart', outputPath],
  ]);
}

/** Writes the first frame and one frame a second; `outputPattern` contains `%04d`. */
export async function extractFrames(videoPath: string, outputPattern: string): Promise<void> {
  const filter = "select='isnan(prev_selected_t)+gte(t-prev_selected_t,1)'";
  await runProgram('ffmpeg', [
    ...INPUT_OPTIONS,
    '-y',
    '-i',
    videoPath,
    '-vf',
    filter,
    '-vsync',
    'vfr',
    '-q:v',
    '3',
    outputPattern,
  ]);
}
