import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { commonStrings } from '@/constants/strings/common';
import { notebookStrings } from '@/constants/strings/notebook';

export function NotebookScreen() {
  return (
    <Screen title={commonStrings.tabs.notebook}>
      <ScreenScrollView isCentered>
        <EmptyState icon="create-outline" {...notebookStrings.empty}>
          <Button label={notebookStrings.openLibrary} onPress={() => router.navigate('/library')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
