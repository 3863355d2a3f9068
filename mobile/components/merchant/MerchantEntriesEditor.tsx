import type { MerchantSummary } from '@tandian/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { MerchantCover } from './MerchantCover';
import { MerchantPickerSheet } from './MerchantPickerSheet';

interface MerchantEntriesEditorProps {
  title: string;
  addLabel: string;
  cityId: number;
  /** The `fields` of a `useFieldArray`. */
  entries: { id: string; merchantId: string }[];
  /** Supplies the merchants of the entries that the form starts with. */
  initialEntries?: { merchant: MerchantSummary }[];
  maxCount: number;
  /** The form's error for the array as a whole. */
  error?: { message?: string; root?: { message?: string } };
  renderFields: (index: number, merchant: MerchantSummary) => ReactNode;
  onAdd: (merchantId: string) => void;
  onRemove: (index: number) => void;
  onMoveUp?: (index: number) => void;
}

/** Edits a list in which each entry belongs to a merchant that was picked by search. */
export function MerchantEntriesEditor({
  title,
  addLabel,
  cityId,
  entries,
  initialEntries = [],
  maxCount,
  error,
  renderFields,
  onAdd,
  onRemove,
  onMoveUp,
}: MerchantEntriesEditorProps) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const [merchants, setMerchants] = useState(initialEntries.map((entry) => entry.merchant));
  const [isPicking, setIsPicking] = useState(false);
  const errorMessage = error?.root?.message ?? error?.message;

  function addEntry(merchant: MerchantSummary) {
    setMerchants([...merchants, merchant]);
    onAdd(merchant.id);
  }

  return (
    <Section title={title}>
      {entries.map((entry, index) => {
        const merchant = merchants.find(({ id }) => id === entry.merchantId);
        if (!merchant) {
          return null;
        }
        const name = getMerchantName(merchant);
        return (
          <Card key={entry.id} className="p-3">
            <View className="flex-row items-center gap-2">
              <MerchantCover merchant={merchant} className="h-11 w-11" />
              <Text variant="item" className="flex-1">
                {name}
              </Text>
              {onMoveUp && index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={t('guides.editor.moveUp', { name })}
                  onPress={() => onMoveUp(index)}
                />
              )}
              <IconButton icon={Trash2} label={t('common.remove', { name })} onPress={() => onRemove(index)} />
            </View>
            {renderFields(index, merchant)}
          </Card>
        );
      })}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        variant="secondary"
        icon={Plus}
        label={addLabel}
        isDisabled={entries.length >= maxCount}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MerchantPickerSheet title={addLabel} cityId={cityId} onSelect={addEntry} onClose={() => setIsPicking(false)} />
      )}
    </Section>
  );
}
