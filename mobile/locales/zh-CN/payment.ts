import type { Translations } from '../translations';

export const payment: Translations['payment'] = {
  title: '支付',
  methods: {
    wechat: '微信支付',
    alipay: '支付宝',
  },
  unavailable: '当前暂不支持在线支付。',
  continue: '继续支付',
  timeLeft: '剩余支付时间 {{time}}',
  results: {
    returned: '正在等待支付结果，页面会自动更新。',
    failed: '支付失败',
    cancelled: '你已取消本次支付。',
    appMissing: '未安装该支付应用，请安装或更换支付方式。',
  },
  reservationNote: '倒计时结束前，订单会为你保留。',
  cancelled: '订单已取消。',
  cancelledHint: '如已扣款，将自动原路退回。',
  backToMerchant: '返回商户',
};
