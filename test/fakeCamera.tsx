import type { CameraServices } from '@/services/camera';

export const createFakeCamera = (): CameraServices => ({});
