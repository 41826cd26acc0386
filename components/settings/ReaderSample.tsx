import { escapeUTF8 } from 'entities/escape';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { READER_PALETTES } from '@/constants/reader';
import { settingsStrings } from '@/constants/strings/settings';
import { useTheme } from '@/hooks/useTheme';
import { ARTICLE_STYLESHEET } from '@/lib/reader/articleStylesheet';
import type { ReaderStyle } from '@/lib/reader/readerProtocol';
import { createReaderStyle, resolveBackground } from '@/lib/reader/readerStyle';
import type { ReaderSettings } from '@/lib/records/preferences';
import type { WebViewRef } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';

const strings = settingsStrings.readerSample;

function createSampleHtml({ variables, fontFaces }: ReaderStyle): string {
  return `<!doctype html>
<html lang="en" style="${escapeUTF8(variables)}">
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${fontFaces}${ARTICLE_STYLESHEET} html { overflow: hidden } p { margin: ${SPACING.md}px ${SPACING.lg}px }</style>
</head>
<body><p>${escapeUTF8(strings.text)}</p></body>
</html>`;
}

/** A paragraph set as the Reader sets it. It embeds one font; change the `key` with the font. */
export function ReaderSample({ settings }: { settings: ReaderSettings }) {
  const { WebView } = useServices();
  const { colors, colorScheme } = useTheme();
  const webViewRef = useRef<WebViewRef>(null);
  const style = createReaderStyle(settings, colorScheme, useWindowDimensions().fontScale);
  const [source] = useState(() => ({ html: createSampleHtml(style) }));
  const styleScript = `document.documentElement.style.cssText = ${JSON.stringify(style.variables)}; true;`;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) webViewRef.current?.injectJavaScript(styleScript);
  }, [isLoaded, styleScript]);

  const backgroundColor = READER_PALETTES[resolveBackground(settings, colorScheme)].page;
  return (
    <View style={[styles.sample, { backgroundColor, borderColor: colors.cardBorder }]}>
      <WebView
        ref={webViewRef}
        accessibilityLabel={strings.label}
        source={source}
        onLoad={() => setIsLoaded(true)}
        textZoom={100}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    height: 132,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  webView: { backgroundColor: 'transparent' },
});
