import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { conversionStrings } from '@/constants/strings/conversion';

import type { PageConversion } from './usePageConversion';

/** Window widths that leave the toolbar's other buttons their full touch targets. */
const MIN_WIDTH_WITH_LABEL = 360;
const MIN_WIDTH_WITH_LABEL_AND_ICON = 375;

export function ConvertButton({ conversion }: { conversion: PageConversion }) {
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width >= MIN_WIDTH_WITH_LABEL;
  const hasIcon = !hasLabel || width >= MIN_WIDTH_WITH_LABEL_AND_ICON * Math.max(fontScale, 1);

  return (
    <Button
      isCompact
      icon={hasIcon ? 'reader-outline' : undefined}
      style={!hasIcon && { paddingHorizontal: SPACING.md }}
      label={conversionStrings.convert}
      isLabelHidden={!hasLabel}
      disabled={!conversion.canConvert}
      isBusy={conversion.isConverting}
      onPress={conversion.convertPage}
    />
  );
}
