import { openURL } from 'expo-linking';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { browserStrings } from '@/constants/strings/browser';
import { useIsIncognito } from '@/hooks/useIsIncognito';
import { useStores } from '@/hooks/useStores';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { truncateText } from '@/lib/text/truncateText';

const strings = browserStrings.externalLink;
const MAX_SHOWN_URL_LENGTH = 80;

interface Props {
  url: string;
  pageUrl: string;
  onClose(): void;
}

export function ExternalLinkDialog({ url, pageUrl, onClose }: Props) {
  const { toast } = useStores();
  const isIncognito = useIsIncognito();
  const shownUrl =
    url.length > MAX_SHOWN_URL_LENGTH ? `${truncateText(url, MAX_SHOWN_URL_LENGTH)}…` : url;
  const message = strings.message(getDisplayHostname(pageUrl), shownUrl);

  return (
    <ConfirmDialog
      icon="open-outline"
      title={strings.title}
      message={isIncognito ? `${message}\n${strings.leavesIncognito}` : message}
      confirmLabel={strings.open}
      onConfirm={() => openURL(url).catch(() => toast.getState().showError(strings.failed))}
      onClose={onClose}
    />
  );
}
