export interface SmsGateway {
  /** `phone` is in E.164. Rejects unless the provider accepted the message. */
  sendSignInCode(phone: string, code: string): Promise<void>;
}
