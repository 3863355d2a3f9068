import type { Sanction } from '@tandian/contracts';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SanctionForm } from '@/components/moderation/SanctionForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { SanctionKind } from '@/hooks/moderation/useModeration';

export function SanctionButton({ kind, subject }: { kind: SanctionKind; subject: Omit<Sanction, 'reason'> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`moderation.${kind}.title`);
  return (
    <>
      {kind === 'suspension' ? (
        <IconButton icon={UserX} label={title} onPress={() => setIsOpen(true)} />
      ) : (
        <Button className="flex-1" size="small" variant="danger" label={title} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SanctionForm kind={kind} subject={subject} onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
