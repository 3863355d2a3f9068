import type { Translations } from '../translations';

export const scan: Translations['scan'] = {
  heading: '扫一扫',
  headingAccent: '',
  foreignCode: '这不是探店的二维码。',
  cameraDenied: '扫码需要相机权限。',
};
