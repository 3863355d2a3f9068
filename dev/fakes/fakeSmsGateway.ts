import { EventEmitter } from 'node:events';
import type { SmsGateway } from '@tandian/server/gateways/sms/smsGateway';

interface SmsMessage {
  phone: string;
  code: string;
}

export class FakeSmsGateway extends EventEmitter<{ message: [SmsMessage] }> implements SmsGateway {
  private readonly codesByPhone = new Map<string, string>();

  async sendSignInCode(phone: string, code: string): Promise<void> {
    this.codesByPhone.set(phone, code);
    this.emit('message', { phone, code });
  }

  getLastCode(phone: string): string | undefined {
    return this.codesByPhone.get(phone);
  }
}
