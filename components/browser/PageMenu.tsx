import { Platform, Share } from 'react-native';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { browserStrings } from '@/constants/strings/browser';
import { useCopyText } from '@/hooks/useCopyText';
import { useStores } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';

export function PageMenu({ url, onClose }: { url: string; onClose(): void }) {
  const { toast } = useStores();
  const copyText = useCopyText();

  async function shareAddress() {
    try {
      // Only iOS accepts `url`.
      await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    } catch {
      toast.getState().showError(browserStrings.shareFailed);
    }
  }

  return (
    <MenuSheet
      title={getDisplayHostname(url)}
      subtitle={url}
      items={[
        { label: browserStrings.copyAddress, icon: 'copy-outline', onPress: () => copyText(url) },
        { label: browserStrings.shareAddress, icon: 'share-outline', onPress: shareAddress },
      ]}
      onClose={onClose}
    />
  );
}
