import { type Merchant, toLocalDate, WEEKDAY_NAMES } from '@tandian/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { getServerTime } from '@/http/serverClock';
import { useOpenStatus } from './useOpenStatus';

export function OpeningHoursRow({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { isOpen, label, detail } = useOpenStatus(merchant);
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours } = merchant;
  const today = toLocalDate(getServerTime(), merchant.timeZone);
  const closedDates = hours?.closedDates.filter((date) => date >= today) ?? [];
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        disabled={!hours}
        onPress={() => setIsExpanded(!isExpanded)}
        className={`${ROW_CLASSES} active:opacity-60`}
      >
        <Icon icon={Clock} size={18} />
        <Text className="flex-1">
          <Text weight={isOpen ? 'semibold' : 'regular'} tone={isOpen ? 'success' : 'foreground'}>
            {label}
          </Text>
          {detail && ` ${detail}`}
        </Text>
        {hours && <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
      </Pressable>
      {isExpanded && hours && (
        <View className="gap-1 pb-3 pl-[30px]">
          {hours.weekly.map((intervals, weekdayIndex) => (
            <View key={weekdayIndex} className="flex-row">
              <Text variant="caption" className="w-14">
                {WEEKDAY_NAMES[locale][weekdayIndex]}
              </Text>
              <Text variant="caption" tone="foreground" className="flex-1">
                {intervals
                  .map(({ open, close }) => (open === close ? t('merchant.allDay') : `${open}–${close}`))
                  .join(', ') || t('merchant.closed')}
              </Text>
            </View>
          ))}
          {closedDates.length > 0 && (
            <Text variant="caption" tone="warning">
              {t('merchant.closedOn', { dates: closedDates.map(formatDate).join(', ') })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}
