import type { ContentStatus } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

const STATUS_TONES = { pending: 'warning', published: 'success', rejected: 'danger' } as const;

export function ContentStatusBadge({ status }: { status: ContentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`reviews.status.${status}`)} tone={STATUS_TONES[status]} />;
}
