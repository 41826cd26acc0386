import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { Favorite } from '@/lib/records/favorite';
import { getSiteTitle } from '@/lib/records/site';

export function RenameFavoriteSheet({
  favorite,
  onClose,
}: {
  favorite: Favorite;
  onClose(): void;
}) {
  const overlay = useOverlay(onClose);
  const { renameFavorite } = useStores().favorites.getState();
  const [name, setName] = useState(getSiteTitle(favorite));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlank = name.trim() === '';

  function requestClose() {
    if (isBlank || name === getSiteTitle(favorite)) overlay.close();
    else setIsConfirmingDiscard(true);
  }

  async function saveName() {
    setHasSubmitted(true);
    if (!isBlank && (await renameFavorite(favorite.id, name))) overlay.close();
  }

  return (
    <Sheet
      overlay={overlay}
      title={savedSitesStrings.renameFavorite}
      subtitle={getDisplayHostname(favorite.url)}
      onRequestClose={requestClose}
      footer={<Button label={commonStrings.save} onPress={saveName} />}
    >
      <TextField
        label={savedSitesStrings.name}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
        value={name}
        error={hasSubmitted && isBlank ? savedSitesStrings.nameRequired : undefined}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          icon="create-outline"
          {...savedSitesStrings.discardName}
          confirmLabel={commonStrings.discard}
          onConfirm={overlay.close}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
