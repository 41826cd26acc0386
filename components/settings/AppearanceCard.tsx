import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { settingsStrings } from '@/constants/strings/settings';
import { useAppStore, useStores } from '@/hooks/useStores';

import { ThemePicker } from './ThemePicker';

const APPEARANCE_OPTIONS = (['auto', 'light', 'dark'] as const).map((value) => ({
  value,
  label: settingsStrings.appearances[value],
}));

export function AppearanceCard() {
  const { updatePreferences } = useStores().preferences.getState();
  const appearance = useAppStore('preferences', (state) => state.appearance);
  const themeName = useAppStore('preferences', (state) => state.theme);

  return (
    <Card>
      <CardHeading icon="color-palette" title={settingsStrings.appearance} />
      <SegmentedControl
        label={settingsStrings.appearance}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
      />
      <ThemePicker value={themeName} onChange={(theme) => updatePreferences({ theme })} />
    </Card>
  );
}
