import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load, type NSFWJS } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import sharp from 'sharp';

const INPUT_SIZE = 224;
const EXPLICIT_CLASSES: unknown[] = ['Porn', 'Hentai'];

let modelPromise: Promise<NSFWJS> | undefined;

async function loadModel(): Promise<NSFWJS> {
  await tf.setBackend('wasm');
  return load('MobileNetV2Mid', { modelDefinitions: [MobileNetV2MidModel] });
}

/** The summed probability of the explicit classes. */
export async function scoreNudity(imagePath: string): Promise<number> {
  const model = await (modelPromise ??= loadModel());
  const pixels = await sharp(imagePath)
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'fill' })
    .flatten()
    .toColorspace('srgb')
    .raw()
    .toBuffer();
  const tensor = tf.tensor3d(pixels, [INPUT_SIZE, INPUT_SIZE, 3], 'int32');
  const predictions = await model.classify(tensor).finally(() => tensor.dispose());
  return predictions
    .filter(({ className }) => EXPLICIT_CLASSES.includes(className))
    .reduce((sum, { probability }) => sum + probability, 0);
}
