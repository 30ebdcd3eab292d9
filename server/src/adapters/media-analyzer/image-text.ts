import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createWorker, OEM, type Worker } from 'tesseract.js';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** Out of 100. In a photo without text, the OCR engine reads noise with less confidence. */
const MIN_LINE_CONFIDENCE = 60;

const resolveModule = createRequire(import.meta.url).resolve;

let ocrWorkerPromise: Promise<Worker> | undefined;

/** Both libraries download their data by default, so they are given the installed files. */
async function loadReaders(): Promise<Worker> {
  const wasmFile = await readFile(resolveModule('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });
  const langPath = path.join(
    path.dirname(resolveModule('@tesseract.js-data/eng')),
    '4.0.0_best_int',
  );
  return createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
}

/** The printed text, and the content of each QR code. */
export async function readImageText(imagePath: string): Promise<string[]> {
  const ocrWorker = await (ocrWorkerPromise ??= loadReaders());
  const image = await readFile(imagePath);
  const { data } = await ocrWorker.recognize(image, {}, { blocks: true });
  const printedText = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
    .map(({ text }) => text.trim())
    .join(' ');
  const codes = await readBarcodes(image, { formats: ['QRCode'] });
  return [printedText, ...codes.map(({ text }) => text)].filter(Boolean);
}
