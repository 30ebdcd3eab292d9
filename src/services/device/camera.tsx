import type { CameraServices } from '../camera';

export const deviceCamera: CameraServices = {};
