import type { Translations } from '../translations';

export const vouchers: Translations['vouchers'] = {
  title: '团购券',
  status: {
    unused: '待使用',
    used: '已使用',
    expired: '已过期',
    refunded: '已退款',
  },
  validFrom: '{{date}}起可用',
  validTo: '有效期至{{date}}',
  position: '第 {{position}} 张，共 {{unitCount}} 张',
  qrCode: '券二维码',
  copy: '复制券码',
  empty: '这里还没有券',
  emptyHint: '购买团购后，到店出示券码即可使用。',
  findDeal: '去找优惠',
  redemption: {
    title: '验券',
    code: '券码',
    codeHint: '扫描顾客的二维码，或输入下方的 12 位券码。',
    submit: '核销',
    done: '核销成功',
    next: '继续验券',
    notVoucher: '这不是探店的券二维码。',
    cameraDenied: '扫码需要相机权限，也可以手动输入券码。',
  },
  refundTitle: '退掉这张券？',
  refundMessage: '券将立即失效，款项原路退回。',
  refundableUntil: '{{time}} 前可退',
};
