import { StyleSheet, View } from 'react-native';
import { getDomain } from 'tldts';

import { SITE_TILE_COLORS, WHITE } from '@/constants/colors';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  url: string;
  size: number;
  /** Shown in place of the site's initial. */
  icon?: IconName;
}

function getTileColor(domain: string): string {
  const codeSum = [...domain].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return SITE_TILE_COLORS[codeSum % SITE_TILE_COLORS.length];
}

export function SiteTile({ url, size, icon }: Props) {
  const domain = getDomain(url, { allowPrivateDomains: true }) ?? getDisplayHostname(url);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: getTileColor(domain),
  };

  return (
    <View style={[styles.tile, frameStyle]} aria-hidden>
      {icon ? (
        <Icon name={icon} size={size * 0.45} color={WHITE} />
      ) : (
        <AppText
          variant="screenTitle"
          color={WHITE}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {domain.charAt(0).toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
