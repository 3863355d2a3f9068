import type { Campaign } from '@tandian/contracts';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useActiveCampaigns } from '@/hooks/campaigns/useCampaigns';
import { joinDetails } from '@/utils/joinDetails';
import { FestiveBackground } from './FestiveBackground';
import { useCampaignTiming } from './useCampaignTiming';

function CampaignBanner({ campaign, isFullWidth }: { campaign: Campaign; isFullWidth: boolean }) {
  const { t } = useTranslation();
  const { label } = useCampaignTiming(campaign);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
      className={`flex-row items-center gap-2 overflow-hidden rounded-2xl bg-festive p-4 active:opacity-80 ${isFullWidth ? '' : 'w-[316px]'}`}
    >
      <FestiveBackground />
      <View className="flex-1 gap-0.5">
        <Text variant="item" weight="bold" tone="white" numberOfLines={2}>
          {campaign.topic}
        </Text>
        <Text variant="caption" tone="white">
          {joinDetails(t(`campaigns.invitations.${campaign.kind}`), label)}
        </Text>
      </View>
      <Icon icon={campaign.kind === 'debate' ? Gift : Zap} size={28} tone="white" />
    </Pressable>
  );
}

export function CampaignBanners() {
  const campaigns = useActiveCampaigns().data?.items ?? [];
  const banners = campaigns.map((campaign) => (
    <CampaignBanner key={campaign.id} campaign={campaign} isFullWidth={campaigns.length === 1} />
  ));
  return campaigns.length > 1 ? <HorizontalScroll>{banners}</HorizontalScroll> : banners;
}
