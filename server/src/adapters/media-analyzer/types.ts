export interface ImageAnalysis {
  /** From 0 to 1. */
  nudityScore: number;
}

/** The CPU-bound image work, which must stay off the event loop that serves requests. */
export interface MediaAnalyzer {
  analyzeImage: (imagePath: string) => Promise<ImageAnalysis>;
  /** Perceptual hashes, each of 64 binary digits. */
  hashImage: (imagePath: string) => Promise<string[]>;
  /** The printed text, and the content of each QR code. */
  readImageText: (imagePath: string) => Promise<string[]>;
  /** Writes an upright JPEG. sharp's bundled libvips has no HEVC decoder. */
  convertHeic: (inputPath: string, outputPath: string) => Promise<void>;
  close: () => Promise<void>;
}
