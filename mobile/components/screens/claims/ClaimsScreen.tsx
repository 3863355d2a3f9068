import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MerchantPickerSheet } from '@/components/merchant/MerchantPickerSheet';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useOwnClaims } from '@/hooks/claims/useClaims';
import { ClaimCard } from './ClaimCard';

export function ClaimsScreen() {
  const { t } = useTranslation();
  const claims = useOwnClaims();
  const [isSearching, setIsSearching] = useState(false);
  const footer = (
    <>
      <Button label={t('claims.find')} onPress={() => setIsSearching(true)} />
      <Button variant="secondary" label={t('claims.addMissing')} onPress={() => router.push('/claims/new')} />
    </>
  );
  return (
    <ScreenFrame title={t('claims.title')} footer={footer}>
      <PagedList
        query={claims}
        empty={{ icon: Store, title: t('claims.empty'), message: t('claims.emptyHint') }}
        renderItem={(claim) => (
          <ClaimCard claim={claim}>
            {claim.status === 'approved' && (
              <Button
                size="small"
                variant="muted"
                label={t('me.merchantConsole')}
                onPress={() => router.push(`/console/${claim.merchantId}`)}
              />
            )}
          </ClaimCard>
        )}
      />
      {isSearching && (
        <MerchantPickerSheet
          title={t('claims.find')}
          onSelect={({ id }) => router.push(`/merchants/${id}/claim`)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </ScreenFrame>
  );
}
