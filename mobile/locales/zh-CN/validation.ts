import type { Translations } from '../translations';

export const validation: Translations['validation'] = {
  required: '此项必填。',
  invalid: '请检查填写的内容。',
  number: '请输入数字。',
  tooShort: '至少写 {{min}} 个字。',
  tooLong: '最多 {{max}} 个字。',
  tooSmall: '不能小于 {{limit}}。',
  tooLarge: '不能大于 {{limit}}。',
  tooFew: '至少需要 {{limit}} 项。',
  tooMany: '最多 {{limit}} 个。',
  phone: '请输入正确的电话号码。',
  signInCode: '请输入 6 位验证码。',
  codeLength: '请输入 {{length}} 位号码。',
  amount: '请输入金额，例如 {{example}}。',
  amountTooSmall: '金额太小。',
  amountTooLarge: '金额太大。',
  belowPrice: '原价不能低于售价。',
  beforeStart: '结束不能早于开始。',
  plate: '请输入正确的车牌号，如 沪A12345',
  belowMinAge: '不能小于最小年龄',
};
