import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { homeStrings } from '@/constants/strings/home';
import { useAppStore, useStores } from '@/hooks/useStores';

export function ModeToggle() {
  const { updatePreferences } = useStores().preferences.getState();
  const browsingMode = useAppStore('preferences', (state) => state.browsingMode);
  const isUnsupported = useAppStore('incognito', (state) => state.support === 'unsupported');
  const { standard, incognito } = homeStrings.modes;

  return (
    <>
      <SegmentedControl
        label={homeStrings.browsingMode}
        options={[
          { value: 'standard', label: standard, icon: 'compass-outline' },
          {
            value: 'incognito',
            label: incognito,
            icon: 'glasses-outline',
            isDisabled: isUnsupported,
          },
        ]}
        value={browsingMode}
        onChange={(mode) => updatePreferences({ browsingMode: mode })}
      />
      {isUnsupported && browsingMode === 'standard' && (
        <AppText variant="caption">{homeStrings.incognitoNeedsUpdate}</AppText>
      )}
    </>
  );
}
