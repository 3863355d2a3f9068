import type { Coordinates } from '@tandian/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/components/map/PinPicker';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useSearchOrigin } from '@/hooks/search/useSearch';
import type { CriteriaProps } from './filterOptions';

/** Searches around a point other than the user's position. */
export function OriginChip({ criteria, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  const { origin } = useSearchOrigin(criteria);
  const [draftOrigin, setDraftOrigin] = useState<Coordinates | null>(null);
  const isPicked = criteria.pickedOrigin !== undefined;

  function applyOrigin(pickedOrigin: Coordinates | undefined) {
    setDraftOrigin(null);
    onChange({ pickedOrigin });
  }

  return (
    <>
      <Chip
        label={t(isPicked ? 'search.origin.picked' : 'search.origin.title')}
        isSelected={isPicked}
        trailingIcon={ChevronDown}
        onPress={() => setDraftOrigin(origin)}
      />
      {draftOrigin && (
        <Sheet title={t('search.origin.title')} onClose={() => setDraftOrigin(null)}>
          <PinPicker value={draftOrigin} onChange={setDraftOrigin} />
          <Button label={t('search.origin.apply')} onPress={() => applyOrigin(draftOrigin)} />
          {isPicked && (
            <Button variant="secondary" label={t('search.origin.reset')} onPress={() => applyOrigin(undefined)} />
          )}
        </Sheet>
      )}
    </>
  );
}
