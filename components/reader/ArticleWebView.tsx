import { memo, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { MAX_SCALED_TEXT_SIZE } from '@/constants/reader';
import { readerStrings } from '@/constants/strings/reader';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { createReaderDocument } from '@/lib/reader/createReaderDocument';
import { readerEventSchema } from '@/lib/reader/readerProtocol';
import { createReaderStyle } from '@/lib/reader/readerStyle';
import type { ArticleContent } from '@/lib/records/article';
import { parseJson } from '@/lib/text/parseJson';
import { useServices } from '@/services/ServicesContext';
import type { ArticleViewStore } from '@/store/articleViewStore';

/** The library warns when this prop's identity changes. */
const DATA_DETECTOR_TYPES: ['none'] = ['none'];

interface Props {
  content: ArticleContent;
  viewStore: ArticleViewStore;
  initialTextOffset: number;
}

/** Shows the Converted view, and applies reader settings to it without a reload. */
export const ArticleWebView = memo(function ArticleWebView({
  content,
  viewStore,
  initialTextOffset,
}: Props) {
  const { WebView, crypto } = useServices();
  const { colors, colorScheme } = useTheme();
  const { attachWebView, dispatchEvent, sendCommand } = viewStore.getState();
  const loadCount = useStore(viewStore, (state) => state.loadCount);
  const settings = useAppStore('preferences', (state) => state.reader);
  const maxFontScale = MAX_SCALED_TEXT_SIZE / settings.textSize;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const style = createReaderStyle(settings, colorScheme, fontScale);
  const { variables, fontFaces } = style;

  function createDocument() {
    const nonce = crypto.createUuid();
    const textOffset = viewStore.getState().position?.textOffset ?? initialTextOffset;
    const html = createReaderDocument(content, { style, initialTextOffset: textOffset, nonce });
    return { nonce, source: { html } };
  }

  const [document, setDocument] = useState(createDocument);
  const appliedFontFaces = useRef(fontFaces);
  const recreateWebView = () => setDocument(createDocument());

  useEffect(() => {
    if (loadCount === 0) return;
    if (fontFaces !== appliedFontFaces.current) sendCommand({ type: 'setFontFaces', fontFaces });
    appliedFontFaces.current = fontFaces;
    sendCommand({ type: 'setVariables', variables });
  }, [loadCount, fontFaces, variables, sendCommand]);

  return (
    <WebView
      key={document.nonce}
      ref={attachWebView}
      accessibilityLabel={readerStrings.article}
      source={document.source}
      // The library hands URLs outside this list to other apps without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => {
        const event = parseJson(nativeEvent.data);
        if (v.is(readerEventSchema, event)) dispatchEvent(event);
      }}
      onContentProcessDidTerminate={recreateWebView}
      onRenderProcessGone={recreateWebView}
      // A link preview would load the linked page, in the Standard data store.
      allowsLinkPreview={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      decelerationRate={0.998}
      // The system's text size is already part of `style`.
      textZoom={100}
      // A transparent view shows the page colour behind it, instead of white, while it loads.
      style={{ backgroundColor: 'transparent' }}
      containerStyle={{ backgroundColor: colors.backdrop[0] }}
    />
  );
});
