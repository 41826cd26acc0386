import { commonStrings } from '@/constants/strings/common';
import { useOverlay } from '@/hooks/useOverlay';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDestructive,
  onConfirm,
  onClose,
  ...dialogProps
}: Props) {
  const { colors } = useTheme();
  const overlay = useOverlay(onClose);
  return (
    <Dialog
      overlay={overlay}
      iconColor={isDestructive ? colors.destructive : undefined}
      {...dialogProps}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => overlay.closeThen(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={overlay.close} />
    </Dialog>
  );
}
