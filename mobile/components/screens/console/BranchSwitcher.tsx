import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useManagedMerchants } from '@/hooks/console/useManagedMerchants';
import { joinDetails } from '@/utils/joinDetails';

export function BranchSwitcher({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const merchants = useManagedMerchants().data?.items ?? [];
  if (merchants.length < 2) {
    return null;
  }
  const options = merchants.map((merchant) => ({
    value: merchant.id,
    label: joinDetails(getMerchantName(merchant), merchant.address),
  }));
  return (
    <>
      <IconButton icon={ArrowLeftRight} label={t('merchantConsole.switchBranch')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('merchantConsole.switchBranch')}
          options={options}
          value={merchantId}
          onSelect={(selectedId) => router.replace(`/console/${selectedId}`)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
