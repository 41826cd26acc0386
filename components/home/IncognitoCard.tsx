import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { browserStrings } from '@/constants/strings/browser';
import { homeStrings } from '@/constants/strings/home';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const strings = homeStrings.incognito;
const STATEMENTS = [
  { icon: 'trash-outline', text: strings.discarded },
  { icon: 'star-outline', text: strings.kept },
  { icon: 'eye-outline', text: strings.notAnonymous },
] as const;

export function IncognitoCard() {
  const { colors } = useTheme();
  const isUnsupported = useAppStore('incognito', (state) => state.support === 'unsupported');
  if (isUnsupported)
    return <EmptyState icon="glasses-outline" {...browserStrings.incognitoUnsupported} />;

  return (
    <Card>
      <CardHeading icon="glasses" title={strings.title} />
      {STATEMENTS.map(({ icon, text }) => (
        <View key={icon} style={styles.statement}>
          <View style={styles.icon}>
            <Icon name={icon} size={ICON_SIZE.md} color={colors.secondaryText} />
          </View>
          <AppText color={colors.secondaryText} style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: SPACING.xxl, alignItems: 'center' },
  text: { flex: 1, fontSize: 15 },
});
