import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { Icon } from '@/components/ui/Icon';
import { SiteTile } from '@/components/ui/SiteTile';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { homeStrings } from '@/constants/strings/home';
import { useTheme } from '@/hooks/useTheme';
import type { Favorite } from '@/lib/records/favorite';
import { getSiteTitle } from '@/lib/records/site';

interface Props {
  favorite: Favorite;
  isEditing: boolean;
  onOpen(): void;
  onEdit(): void;
}

export function FavoriteTile({ favorite, isEditing, onOpen, onEdit }: Props) {
  const { colors } = useTheme();
  const title = getSiteTitle(favorite);
  return (
    <Touchable
      aria-label={isEditing ? homeStrings.editFavorite(title) : title}
      onPress={isEditing ? onEdit : onOpen}
      onLongPress={onEdit}
      style={styles.tile}
    >
      <View>
        <SiteTile
          url={favorite.url}
          size={54}
          icon={favorite.kind === 'watch' ? 'play' : undefined}
        />
        {isEditing && (
          <FloatingBar style={styles.badge}>
            <Icon name="ellipsis-horizontal" size={ICON_SIZE.sm} color={colors.accent} />
          </FloatingBar>
        )}
      </View>
      <AppText
        variant="caption"
        color={colors.text}
        isCentered
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2, borderRadius: RADIUS.field },
  title: { width: '100%' },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
