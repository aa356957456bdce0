import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called for either answer, before `onConfirm`. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={confirmAndClose}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
