import type { OrderSelection } from '@tandian/contracts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PayMethodPicker } from '@/components/order/PayMethodPicker';
import { PriceBreakdown } from '@/components/order/PriceBreakdown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { TextButtonProps } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCheckout } from '@/hooks/orders/useCheckout';
import { usePayMethods } from '@/hooks/orders/usePayment';
import { type RequestError, toRequestError } from '@/http/requestError';
import { translateError } from '@/utils/translateError';
import { RedPacketPicker } from './RedPacketPicker';
import { RemovedPacketNotice } from './RemovedPacketNotice';

interface CheckoutProps {
  selection: OrderSelection;
  /** The refund terms. */
  footnote: string;
  /** Validates typed input that does not affect the price, and submits the selection with it. */
  completeSelection?: (submitSelection: (selection: OrderSelection) => void) => void;
  /** What the buyer can do about a refusal, by its error code. */
  errorActions?: Partial<Record<RequestError['code'], TextButtonProps>>;
  onOrderCreated?: () => void;
  /** The order type's summary and inputs. */
  children: ReactNode;
}

/** The one checkout screen of every order type. */
export function Checkout({
  selection,
  footnote,
  completeSelection = (submitSelection) => submitSelection(selection),
  errorActions,
  onOrderCreated,
  children,
}: CheckoutProps) {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormatters();
  const { selectedMethod } = usePayMethods();
  const { quote, selectRedPacket, submitOrder, isSubmitting, submitError } = useCheckout(selection, onOrderCreated);
  const amounts = quote.isError ? undefined : quote.data;
  const error = quote.error ?? submitError;
  const retryAction = quote.isError ? { label: t('common.retry'), onPress: () => void quote.refetch() } : undefined;

  function paySelection(finalSelection: OrderSelection) {
    if (amounts && selectedMethod) {
      submitOrder(
        { ...finalSelection, redPacketId: amounts.redPacketId, expectedTotal: amounts.total },
        selectedMethod,
      );
    }
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          message={translateError(error)}
          action={errorActions?.[toRequestError(error).code] ?? retryAction}
        />
      )}
      <Button
        label={
          amounts
            ? t('checkout.payAmount', { amount: formatExactPrice(amounts.total, amounts.currency) })
            : t('checkout.pay')
        }
        isDisabled={!amounts || !selectedMethod || quote.isPlaceholderData}
        isLoading={isSubmitting}
        needsNetwork
        onPress={() => completeSelection(paySelection)}
      />
    </>
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      {children}
      {amounts && (
        <Card>
          <PriceBreakdown
            amounts={amounts}
            redPacketLine={
              amounts.redPackets.length > 0 && <RedPacketPicker quote={amounts} onSelect={selectRedPacket} />
            }
          />
          <RemovedPacketNotice quote={amounts} />
        </Card>
      )}
      {quote.isLoading && <Skeleton rowCount={1} />}
      <PayMethodPicker />
      <View className="flex-row items-center gap-2">
        <Icon icon={ShieldCheck} size={16} tone="foreground-muted" />
        <Text variant="caption" className="flex-1">
          {footnote}
        </Text>
      </View>
    </Screen>
  );
}
