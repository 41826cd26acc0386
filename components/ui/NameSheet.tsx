import { useState } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { OverlayController } from '@/hooks/useOverlay';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';
import { TextField } from './TextField';

interface Props extends SheetHeaderProps {
  overlay: OverlayController;
  field: { label: string; icon: IconName; maxLength?: number };
  initialName: string;
  submitLabel: string;
  discardDialog: { title: string; message: string; cancelLabel: string };
  /** Closes `overlay` on success. Resolves to the message to show when `name` is refused. */
  onSubmit(name: string): Promise<string | undefined>;
}

/** A sheet that edits one name, and asks before it discards a change. */
export function NameSheet({
  field,
  initialName,
  submitLabel,
  discardDialog,
  onSubmit,
  ...sheetProps
}: Props) {
  const { overlay } = sheetProps;
  const [name, setName] = useState(initialName);
  const [nameError, setNameError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUnsavedName = name.trim() !== '' && name !== initialName;

  const [submitName] = useExclusiveAction(async () => {
    // The Enter key still reaches the field during the exit animation.
    if (overlay.isOpen) setNameError(await onSubmit(name));
  });

  return (
    <Sheet
      {...sheetProps}
      onRequestClose={hasUnsavedName ? () => setIsConfirmingDiscard(true) : overlay.close}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        error={nameError}
        onChangeText={(text) => {
          setName(text);
          setNameError(undefined);
        }}
        onSubmitEditing={submitName}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...discardDialog}
          isDestructive
          icon={field.icon}
          confirmLabel={commonStrings.discard}
          onConfirm={overlay.close}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
