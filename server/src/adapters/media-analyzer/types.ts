export interface ImageAnalysis {
  /** From 0 to 1. */
  nudityScore: number;
}

/** The CPU-bound image work, which must stay off the event loop that serves requests. */
export interface MediaAnalyzer {
  analyzeImage: (imagePath: string) => Promise<ImageAnalysis>;
  /** Writes an upright JPEG. sharp's bundled libvips has no HEVC decoder. */
  convertHeic: (inputPath: string, outputPath: string) => Promise<void>;
  close: () => Promise<void>;
}
