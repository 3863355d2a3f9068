import Star from 'lucide-react-native/icons/star';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { STAR_VALUES } from '../Stars';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function StarsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  size = 24,
}: FieldProps<Values, Output> & { size?: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const stars = Number(field.value ?? 0);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isInline>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {STAR_VALUES.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === stars}
            aria-label={`${label}: ${t('common.starRating', { rating: value })}`}
            onPress={() => field.onChange(value)}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <Icon
              icon={Star}
              size={size}
              tone={value <= stars ? 'rating' : 'foreground-muted'}
              isFilled={value <= stars}
            />
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
