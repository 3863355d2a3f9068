import {
  activitySettingSchema,
  type GuideInput,
  guideInputSchema,
  type GuideSection,
  MAX_CHILD_AGE,
} from '@tandian/contracts';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { StepperField } from '@/components/ui/form/StepperField';
import { TextField } from '@/components/ui/form/TextField';

interface GuideEntryFieldsProps {
  control: Control<z.input<typeof guideInputSchema>, unknown, GuideInput>;
  index: number;
  section: GuideSection;
  currency: string;
}

export function GuideEntryFields({ control, index, section, currency }: GuideEntryFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name={`entries.${index}.note`} label={t('guides.editor.note')} multiline />
      {section === 'wedding' && (
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <NumberField
                control={control}
                name={`entries.${index}.venue.tableCapacity`}
                label={t('guides.editor.tableCapacity')}
              />
            </View>
            <View className="flex-1">
              <MoneyField
                control={control}
                name={`entries.${index}.venue.tablePrice`}
                label={t('guides.venue.tablePrice')}
                currency={currency}
              />
            </View>
          </View>
          <TextField
            control={control}
            name={`entries.${index}.venue.strengths`}
            label={t('guides.venue.strengths')}
            wrapsText
          />
          <TextField
            control={control}
            name={`entries.${index}.venue.weaknesses`}
            label={t('guides.venue.weaknesses')}
            wrapsText
          />
        </>
      )}
      {section === 'family' && (
        <>
          <StepperField
            control={control}
            name={`entries.${index}.activity.minAge`}
            label={t('guides.editor.minAge')}
            min={0}
            max={MAX_CHILD_AGE}
          />
          <StepperField
            control={control}
            name={`entries.${index}.activity.maxAge`}
            label={t('guides.editor.maxAge')}
            min={0}
            max={MAX_CHILD_AGE}
          />
          <ChoiceField
            control={control}
            name={`entries.${index}.activity.setting`}
            label={t('guides.editor.setting')}
            options={activitySettingSchema.options.map((value) => ({
              value,
              label: t(`guides.activity.settings.${value}`),
            }))}
          />
        </>
      )}
    </>
  );
}
