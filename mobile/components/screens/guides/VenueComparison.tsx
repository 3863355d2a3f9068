import type { GuideEntry, MerchantSummary, Venue } from '@tandian/contracts';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text, type TextTone } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

type VenueEntry = Venue & { merchant: MerchantSummary };

const SORTS = ['rating', 'price', 'capacity'] as const;
const COMPARATORS: Record<(typeof SORTS)[number], (first: VenueEntry, second: VenueEntry) => number> = {
  rating: (first, second) => (second.merchant.rating ?? 0) - (first.merchant.rating ?? 0),
  price: (first, second) => first.tablePrice - second.tablePrice,
  capacity: (first, second) => second.tableCapacity - first.tableCapacity,
};
const COLUMN_CLASSES = 'w-[156px] gap-0.5 py-3 pl-3';

function VenueHeader({ merchant }: { merchant: MerchantSummary }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/merchants/${merchant.id}`)}
      className={`${COLUMN_CLASSES} active:opacity-70`}
    >
      <MerchantCover merchant={merchant} className="mb-1.5 h-24" />
      <Text weight="semibold">{getMerchantName(merchant)}</Text>
      <View className="flex-row items-center gap-1">
        {merchant.rating !== null && <Icon icon={Star} size={13} tone="rating" isFilled />}
        <Text variant="caption" className="flex-1">
          {joinDetails(merchant.rating?.toFixed(1) ?? t('merchant.noReviews'), merchant.district)}
        </Text>
      </View>
    </Pressable>
  );
}

/** A table with a column for each venue. Each cell repeats its label, which keeps the label in view while scrolling. */
export function VenueComparison({ entries }: { entries: GuideEntry[] }) {
  const { t } = useTranslation();
  const { formatPrice, getMerchantName } = useFormatters();
  const [sort, setSort] = useState<(typeof SORTS)[number]>('rating');
  const venues = entries
    .flatMap(({ venue, merchant }) => (venue ? [{ ...venue, merchant }] : []))
    .sort(COMPARATORS[sort]);
  const rows: { label: string; tone?: TextTone; isFigure?: boolean; getText: (venue: VenueEntry) => string }[] = [
    {
      label: t('guides.venue.tablePrice'),
      isFigure: true,
      getText: (venue) => formatPrice(venue.tablePrice, venue.merchant.currency),
    },
    {
      label: t('guides.venue.capacity'),
      isFigure: true,
      getText: (venue) => t('guides.venue.tableCount', { count: venue.tableCapacity }),
    },
    { label: t('guides.venue.strengths'), tone: 'success', getText: (venue) => venue.strengths },
    { label: t('guides.venue.weaknesses'), tone: 'warning', getText: (venue) => venue.weaknesses },
  ];
  if (venues.length === 0) {
    return null;
  }
  return (
    <Section title={t('guides.venue.heading')} accent={t('guides.venue.headingAccent')}>
      {venues.length > 1 && (
        <ChipGroup
          options={SORTS.map((value) => ({ value, label: t(`guides.venue.sorts.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      )}
      <Card className="overflow-hidden p-0">
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
          <View className="grow">
            <View className="flex-row pr-3">
              {venues.map(({ merchant }) => (
                <VenueHeader key={merchant.id} merchant={merchant} />
              ))}
            </View>
            {rows.map(({ label, tone = 'foreground-muted', isFigure, getText }) => (
              <View key={label} className="flex-row border-t border-border">
                {venues.map((venue) => (
                  <View
                    key={venue.merchant.id}
                    accessible
                    accessibilityHint={getMerchantName(venue.merchant)}
                    className={COLUMN_CLASSES}
                  >
                    <Text variant="micro" tone={tone}>
                      {label}
                    </Text>
                    <Text variant={isFigure ? 'item' : 'caption'} tone="foreground">
                      {getText(venue)}
                    </Text>
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </Card>
    </Section>
  );
}
