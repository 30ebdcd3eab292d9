import type { CameraServices } from '@/services/camera';

export const browserCamera: CameraServices = {};
