import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { VideoList } from './VideoList';

export function ClassRecordingsScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('videos.classRecordings')}>
      <VideoList merchantId={merchantId} kind="class_record" />
    </ScreenFrame>
  );
}
