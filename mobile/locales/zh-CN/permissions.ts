import type { Translations } from '../translations';

export const permissions: Translations['permissions'] = {
  camera: '探店需要使用相机来识别券码和收款码。',
  location: '探店需要使用你的位置来显示附近的商户。',
  photos: '探店仅使用你选择发布的照片和视频。',
};
