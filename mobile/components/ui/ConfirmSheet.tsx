import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Confirmation & { onConfirm: () => void; onClose: () => void }) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="foreground-muted">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
      <Button label={t('common.goBack')} onPress={onClose} />
    </Sheet>
  );
}
