import { merchantServiceSchema, PAID_SERVICES, PAYMENT_CURRENCY } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useConsoleMerchant, useSetMerchantService } from '@/hooks/console/useManagedMerchants';

export function ServicesScreen() {
  const { t } = useTranslation();
  const merchant = useConsoleMerchant();
  const setService = useSetMerchantService();
  const canTakePayments = merchant.currency === PAYMENT_CURRENCY;
  const services = merchantServiceSchema.options.filter(
    (service) => canTakePayments || !PAID_SERVICES.includes(service),
  );
  return (
    <Screen title={t('merchantConsole.tools.services')}>
      <Text tone="foreground-muted">{t('merchantConsole.servicesHint')}</Text>
      <RowGroup>
        {services.map((service) => (
          <SwitchRow
            key={service}
            title={t(`merchantConsole.services.${service}`)}
            subtitle={t(`merchantConsole.serviceHints.${service}`)}
            value={merchant.services.includes(service)}
            onChange={(isEnabled) =>
              setService.mutate({ params: { merchantId: merchant.id }, body: { service, isEnabled } })
            }
          />
        ))}
      </RowGroup>
      {!canTakePayments && <Notice message={t('errors.currency_unsupported')} />}
    </Screen>
  );
}
