import type { Translations } from '../translations';

export const signIn: Translations['signIn'] = {
  heading: '欢迎来到',
  headingAccent: '探店',
  introduction: '我们会发送短信验证码，新用户将自动注册。',
  phone: '手机号',
  sendCode: '获取验证码',
  codeSent: '验证码已发送至 {{phone}}，5 分钟内有效。',
  code: '6 位验证码',
  submit: '登录',
  changePhone: '更换手机号',
  resend: '重新获取',
  resendIn: '{{secondsLeft}} 秒后可重新获取',
  agreement: '登录即表示你同意：',
};
