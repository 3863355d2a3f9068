import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useModerationQueues } from '@/hooks/moderation/useModeration';
import { PendingReviewCard, PendingVideoCard } from './PendingCards';
import { ReportCard } from './ReportCard';
import { SuspensionCard } from './SuspensionCard';

const QUEUE_NAMES = ['reviews', 'videos', 'reports', 'suspensions'] as const;
type QueueName = (typeof QUEUE_NAMES)[number];

export function ModerationScreen() {
  const { t } = useTranslation();
  const queues = useModerationQueues();
  const [queueName, setQueueName] = useState<QueueName>('reviews');
  const empty = { icon: ShieldCheck, title: t('moderation.empty'), message: t('moderation.emptyHint') };

  function getLabel(name: QueueName): string {
    const { data = [], hasNextPage } = queues[name];
    const title = t(`moderation.queues.${name}`);
    return data.length === 0 ? title : `${title} ${data.length}${hasNextPage ? '+' : ''}`;
  }

  return (
    <ScreenFrame title={t('moderation.title')}>
      <View role="radiogroup" className="px-4 py-2">
        <HorizontalScroll>
          {QUEUE_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={getLabel(name)}
              isSelected={name === queueName}
              onPress={() => setQueueName(name)}
            />
          ))}
        </HorizontalScroll>
      </View>
      {queueName === 'reviews' && (
        <PagedList
          query={queues.reviews}
          renderItem={(review) => <PendingReviewCard review={review} />}
          empty={empty}
        />
      )}
      {queueName === 'videos' && (
        <PagedList query={queues.videos} renderItem={(video) => <PendingVideoCard video={video} />} empty={empty} />
      )}
      {queueName === 'reports' && (
        <PagedList query={queues.reports} renderItem={(report) => <ReportCard report={report} />} empty={empty} />
      )}
      {queueName === 'suspensions' && (
        <PagedList
          query={queues.suspensions}
          renderItem={(suspension) => <SuspensionCard suspension={suspension} />}
          empty={{ ...empty, title: t('moderation.noSuspensions') }}
        />
      )}
    </ScreenFrame>
  );
}
