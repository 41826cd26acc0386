import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { settingsStrings } from '@/constants/strings/settings';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/ServicesContext';

const strings = settingsStrings.websiteData;

export function WebsiteDataRow() {
  const { websiteData } = useServices();
  const { showToast, showError } = useStores().toast.getState();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearData() {
    try {
      await websiteData.clearStandardData();
      showToast({ message: strings.done, tone: 'success' });
    } catch {
      showError(strings.failed);
    }
  }

  return (
    <>
      <ListRow
        icon="trash"
        title={strings.title}
        subtitle={strings.subtitle}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={strings.question}
          message={strings.message}
          confirmLabel={strings.confirm}
          onConfirm={clearData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
