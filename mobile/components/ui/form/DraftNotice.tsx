import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/utils/navigateBack';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';

/** Says that a form shows a stored draft. Discarding the draft closes the screen. */
export function DraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft() {
    onDiscard();
    navigateBack();
  }

  return (
    <>
      <Notice
        message={t('drafts.restored')}
        action={{ label: t('common.discard'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('drafts.discardConfirm')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
