import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FestiveBackground } from '@/components/campaign/FestiveBackground';
import { Heading } from '@/components/ui/Heading';
import { CachedDataNotice, type QueryState } from '@/components/ui/QueryView';
import { BackButton, ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';

interface CampaignFrameProps {
  title: string;
  topic: string;
  details: string;
  query: QueryState<unknown>;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen whose red header extends under the status bar. The topic scrolls, and the back button stays. */
export function CampaignFrame({ title, topic, details, query, footer, children }: CampaignFrameProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollProps = useScrollProps(query.refetch);
  return (
    <ScreenFrame isEdgeToEdge footer={footer}>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-row items-center gap-2 bg-festive px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
        <FestiveBackground />
        <BackButton variant="surface" />
        <Heading variant="item" tone="white" numberOfLines={1} className="mr-[52px] flex-1 text-center">
          {title}
        </Heading>
      </View>
      <ScrollView {...scrollProps} tabIndex={0}>
        <View className="-mx-4 -mt-2 mb-1 gap-2 bg-festive px-4 pb-7 pt-4">
          <FestiveBackground />
          <Heading variant="title" tone="white">
            {topic}
          </Heading>
          <Text tone="white" weight="medium">
            {details}
          </Text>
        </View>
        <CachedDataNotice query={query} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
