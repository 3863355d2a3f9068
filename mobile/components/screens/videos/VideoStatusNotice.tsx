import type { Video } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Says why a video is not public. */
export function VideoStatusNotice({ video: { status, rejectionReason } }: { video: Video }) {
  const { t } = useTranslation();
  if (rejectionReason) {
    return (
      <Notice
        tone="warning"
        message={t('videos.rejectedBecause', { reason: t(`reviews.rejectionReasons.${rejectionReason}`) })}
      />
    );
  }
  return status === 'pending' && <Notice message={t('videos.moderationNote')} />;
}
