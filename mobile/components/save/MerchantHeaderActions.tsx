import type { MerchantPage } from '@tandian/contracts';
import { createURL } from 'expo-linking';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { ReportForm } from '@/components/moderation/ReportForm';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useSignedInSheet } from '@/hooks/account/useSignedInSheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSaveMerchant, useUnsaveMerchant } from '@/hooks/saves/useSaves';
import { showToast } from '@/stores/toastStore';

export function MerchantHeaderActions({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const saveMerchant = useSaveMerchant();
  const unsaveMerchant = useUnsaveMerchant();
  const reportSheet = useSignedInSheet(merchant.id);
  const { id: merchantId, isSaved } = merchant;

  function shareMerchant() {
    const lines = [getMerchantName(merchant), merchant.address, createURL(`merchants/${merchantId}`)];
    void Share.share({ message: lines.filter(Boolean).join('\n') });
  }

  function toggleSave() {
    if (isSaved) {
      unsaveMerchant.mutate({ params: { merchantId } });
    } else {
      saveMerchant.mutate({ params: { merchantId } }, { onSuccess: () => showToast(t('saves.added')) });
    }
  }

  return (
    <>
      <IconButton icon={Flag} variant="surface" label={t('reports.titles.merchant')} onPress={reportSheet.openSheet} />
      <IconButton icon={ShareIcon} variant="surface" label={t('saves.share')} onPress={shareMerchant} />
      {merchant.status === 'active' && (
        <IconButton
          icon={Bookmark}
          variant="surface"
          label={t(isSaved ? 'saves.remove' : 'saves.add')}
          isFilled={isSaved}
          onPress={() => runSignedIn(toggleSave)}
        />
      )}
      {reportSheet.isOpen && (
        <Sheet title={t('reports.titles.merchant')} onClose={reportSheet.closeSheet}>
          <ReportForm subject={{ subjectType: 'merchant', subjectId: merchantId }} onDone={reportSheet.closeSheet} />
        </Sheet>
      )}
    </>
  );
}
