import type { Translations } from '../translations';

export const media: Translations['media'] = {
  gallery: '照片和视频',
  photos: '照片',
  videos: '视频',
  photo: '第 {{number}} 张照片',
  optionalPhoto: '照片（选填）',
  addPhotos_other: '添加照片',
  removePhoto: '移除第 {{number}} 张照片',
  uploading: '正在上传 {{percent}}%',
  retryUpload: '重新上传',
  uploadsUnfinished: '还有照片未上传完成，请稍候、重试或移除。',
  expired: '已失效',
  fromMerchant: '商家相册',
  fromReviews: '网友晒图',
  empty: '还没有网友晒图。',
  emptyHint: '写评价时可以附上你的照片。',
};
