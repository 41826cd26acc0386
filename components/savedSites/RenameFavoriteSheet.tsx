import { NameSheet } from '@/components/ui/NameSheet';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { savedSitesStrings } from '@/constants/strings/savedSites';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import type { Favorite } from '@/lib/records/favorite';
import { getSiteTitle } from '@/lib/records/site';

interface Props {
  favorite: Favorite;
  onClose(): void;
}

export function RenameFavoriteSheet({ favorite, onClose }: Props) {
  const overlay = useOverlay(onClose);
  const { renameFavorite } = useStores().favorites.getState();

  async function saveName(name: string) {
    if (name.trim() === '') return savedSitesStrings.nameRequired;
    if (await renameFavorite(favorite.id, name)) overlay.close();
  }

  return (
    <NameSheet
      overlay={overlay}
      title={savedSitesStrings.renameFavorite}
      subtitle={getDisplayHostname(favorite.url)}
      field={{ label: savedSitesStrings.name, icon: 'star-outline', maxLength: MAX_TITLE_LENGTH }}
      initialName={getSiteTitle(favorite)}
      submitLabel={commonStrings.save}
      discardDialog={savedSitesStrings.discardName}
      onSubmit={saveName}
    />
  );
}
