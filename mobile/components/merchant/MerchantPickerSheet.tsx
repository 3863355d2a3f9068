import type { MerchantSummary } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { useMerchantMatches } from '@/hooks/merchants/useMerchants';
import { joinDetails } from '@/utils/joinDetails';

interface MerchantPickerSheetProps {
  title: string;
  /** The default is the chosen city. */
  cityId?: number;
  onSelect: (merchant: MerchantSummary) => void;
  onClose: () => void;
}

export function MerchantPickerSheet({ title, cityId, onSelect, onClose }: MerchantPickerSheetProps) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const city = useCity();
  const [searchText, setSearchText] = useState('');
  const query = useMerchantMatches(cityId ?? city.id, searchText);

  function selectMerchant(merchant: MerchantSummary) {
    onClose();
    onSelect(merchant);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchInput label={t('search.label')} onSubmit={setSearchText} />
      <QueryView query={query}>
        {(merchants) =>
          merchants.length === 0 ? (
            <Notice message={t('merchant.noMatch')} />
          ) : (
            <RowGroup>
              {merchants.map((merchant) => (
                <Row
                  key={merchant.id}
                  title={getMerchantName(merchant)}
                  subtitle={joinDetails(merchant.address, merchant.district)}
                  onPress={() => selectMerchant(merchant)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
