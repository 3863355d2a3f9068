import type { Sanction } from '@tandian/contracts';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/account/useAccount';
import { useSignedInSheet } from '@/hooks/account/useSignedInSheet';
import type { SanctionKind } from '@/hooks/moderation/useModeration';
import { BlockConfirmation } from './BlockConfirmation';
import { ReportForm } from './ReportForm';
import { SanctionForm } from './SanctionForm';

interface ContentMenuProps {
  subject: Omit<Sanction, 'reason'>;
  /** An author with a `userId` can be blocked. */
  author?: { userId: string | null; nickname: string | null };
}

/** The steps share one sheet, because iOS cannot present a modal while it dismisses another. */
function ContentMenuSheet({ subject, author, onClose }: ContentMenuProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser()?.role === 'admin';
  const [step, setStep] = useState<'menu' | 'report' | 'block' | SanctionKind>('menu');
  const titles = {
    menu: t(`reports.menus.${subject.subjectType}`),
    report: t(`reports.titles.${subject.subjectType}`),
    block: t('blocks.blockUser', { nickname: author?.nickname }),
    takedown: t('moderation.takedown.title'),
    suspension: t('moderation.suspension.title'),
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' && (
        <RowGroup>
          <Row icon={Flag} title={titles.report} onPress={() => setStep('report')} />
          {author?.userId ? <Row icon={Ban} title={titles.block} onPress={() => setStep('block')} /> : null}
          {isAdmin && <Row icon={EyeOff} tone="danger" title={titles.takedown} onPress={() => setStep('takedown')} />}
          {isAdmin && (
            <Row icon={UserX} tone="danger" title={titles.suspension} onPress={() => setStep('suspension')} />
          )}
        </RowGroup>
      )}
      {step === 'report' && <ReportForm subject={subject} onDone={onClose} />}
      {step === 'block' && author?.userId ? <BlockConfirmation userId={author.userId} onDone={onClose} /> : null}
      {(step === 'takedown' || step === 'suspension') && (
        <SanctionForm kind={step} subject={subject} onDone={onClose} />
      )}
    </Sheet>
  );
}

/** Report and block actions for another user's content. An admin can also take it down or suspend its author. */
export function ContentMenu(props: ContentMenuProps) {
  const { t } = useTranslation();
  const { isOpen, openSheet, closeSheet } = useSignedInSheet(props.subject.subjectId);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t(`reports.menus.${props.subject.subjectType}`)}
        onPress={openSheet}
      />
      {isOpen && <ContentMenuSheet {...props} onClose={closeSheet} />}
    </>
  );
}
