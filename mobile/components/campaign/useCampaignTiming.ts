import { type Campaign, getCampaignPhase } from '@tandian/contracts';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServerTime } from '@/hooks/app/useServerTime';

/** `label` is the start time, the time left or "Ended". `countdown` always includes the seconds. */
export function useCampaignTiming(campaign: Campaign) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useServerTime(1000);
  const phase = getCampaignPhase(campaign, now);
  if (phase !== 'active') {
    const label =
      phase === 'ended'
        ? t('campaigns.phases.ended')
        : t('campaigns.startsAt', { time: formatDateTime(campaign.startsAt) });
    return { phase, label, countdown: label };
  }
  const remainingMs = Date.parse(campaign.endsAt) - now.getTime();
  const dayCount = Math.floor(moment.duration(remainingMs).asDays());
  const days = dayCount > 0 ? t('campaigns.days', { count: dayCount }) : '';
  const time = moment.utc(remainingMs).format('HH:mm:ss');
  return {
    phase,
    label: t('campaigns.timeLeft', { duration: days || time }),
    countdown: t('campaigns.timeLeft', { duration: `${days} ${time}`.trim() }),
  };
}
