import type { PayMethod } from '@tandian/contracts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePayMethods } from '@/hooks/orders/usePayment';

function PayMethodIcon({ method }: { method: PayMethod }) {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${method === 'wechat' ? 'bg-wechat' : 'bg-alipay'}`}
    >
      <Icon icon={method === 'wechat' ? MessageCircle : WalletCards} size={17} tone="white" />
    </View>
  );
}

export function PayMethodPicker() {
  const { t } = useTranslation();
  const { query, selectedMethod, selectMethod } = usePayMethods();
  return (
    <QueryView query={query}>
      {({ items: methods }) =>
        methods.length === 0 ? (
          <Notice tone="warning" message={t('payment.unavailable')} />
        ) : (
          <RowGroup>
            {methods.map((method) => (
              <RadioRow
                key={method}
                title={t(`payment.methods.${method}`)}
                leading={<PayMethodIcon method={method} />}
                isSelected={method === selectedMethod}
                onPress={() => selectMethod(method)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
