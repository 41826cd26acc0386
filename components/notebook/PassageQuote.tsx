import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function PassageQuote({
  passage,
  numberOfLines,
}: {
  passage: string;
  numberOfLines?: number;
}) {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: colors.notebook }]}>
      <AppText variant="quote" numberOfLines={numberOfLines}>
        {passage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: SPACING.md },
});
