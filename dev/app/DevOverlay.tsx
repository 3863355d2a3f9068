import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { usePendingPayment } from './fakePaymentApp';

const SMS_POLL_INTERVAL_MS = 1000;
const SMS_DISPLAY_DURATION_MS = 20_000;

const PAYMENT_CHOICES = [
  { label: 'Approve payment', outcome: 'paid', result: 'returned' },
  { label: 'Decline payment', outcome: 'declined', result: 'failed' },
  { label: 'Approve, but lose the notification', outcome: 'no_notification', result: 'returned' },
  { label: 'Leave without paying', outcome: 'declined', result: 'cancelled' },
] as const;

const styles = StyleSheet.create({
  root: { flex: 1 },
  panel: { position: 'absolute', padding: 12, gap: 8, borderRadius: 16, backgroundColor: '#14304A' },
  smsPanel: { top: 56, right: 12, pointerEvents: 'none' },
  paymentPanel: { left: 12, right: 12, bottom: 12 },
  choice: { padding: 14, borderRadius: 12, backgroundColor: '#2B5478' },
  text: { color: 'white', fontSize: 15, textAlign: 'center' },
});

function SmsPanel({ apiUrl }: { apiUrl: string }) {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    async function fetchLatestCode() {
      const response = await fetch(`${apiUrl}/dev/sms/latest`);
      const message: { code: string; sentAtMs: number } | null = await response.json();
      return message && Date.now() - message.sentAtMs < SMS_DISPLAY_DURATION_MS ? message.code : undefined;
    }
    const timer = setInterval(() => fetchLatestCode().then(setCode, () => setCode(undefined)), SMS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return code ? (
    <View style={[styles.panel, styles.smsPanel]}>
      <Text style={styles.text}>Test SMS: {code}</Text>
    </View>
  ) : null;
}

function PaymentPanel({ apiUrl }: { apiUrl: string }) {
  const payment = usePendingPayment((state) => state.payment);

  async function settlePayment({ outcome, result }: (typeof PAYMENT_CHOICES)[number]) {
    usePendingPayment.setState({ payment: null });
    await fetch(`${apiUrl}/dev/payments`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ orderId: payment?.orderId, outcome }),
    });
    payment?.resolveLaunch(result);
  }

  if (!payment) {
    return null;
  }
  return (
    <View style={[styles.panel, styles.paymentPanel]}>
      <Text style={styles.text}>Test payment app</Text>
      {PAYMENT_CHOICES.map((choice) => (
        <Pressable key={choice.label} role="button" style={styles.choice} onPress={() => void settlePayment(choice)}>
          <Text style={styles.text}>{choice.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Draws the test SMS and the test payment app over the real app. */
export function createDevOverlay(apiUrl: string) {
  return function DevOverlay({ children }: { children?: ReactNode }) {
    return (
      <View style={styles.root}>
        {children}
        <SmsPanel apiUrl={apiUrl} />
        <PaymentPanel apiUrl={apiUrl} />
      </View>
    );
  };
}
