import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DeferredOverlay } from '@/components/ui/DeferredOverlay';
import { browserStrings } from '@/constants/strings/browser';
import { useStores } from '@/hooks/useStores';
import { classifyNavigation } from '@/lib/address/classifyNavigation';
import { useServices } from '@/services/ServicesContext';
import type { PageStore } from '@/store/pageStore';

import { ExternalLinkDialog } from './ExternalLinkDialog';
import { createCapabilityProps, createLoadEventProps, createSessionProps } from './webViewProps';

/** Leaves time to navigate away from a page that requests another app in a loop. */
const PROMPT_COOLDOWN_MS = 2_000;

interface Props {
  pageStore: PageStore;
  /** `null` in Standard mode. The native view reads it only at mount. */
  profileName: string | null;
  isBackground: boolean;
}

export function PageWebView({ pageStore, profileName, isBackground }: Props) {
  const { WebView } = useServices();
  const { toast } = useStores();
  const isVisible = useIsFocused() && !isBackground;
  const source = useStore(pageStore, (state) => state.source);
  const webViewKey = useStore(pageStore, (state) => state.webViewKey);
  const { attachWebView, loadUrl } = pageStore.getState();
  const [externalLink, setExternalLink] = useState<{ url: string; pageUrl: string } | null>(null);
  const [cooldownEndMs, setCooldownEndMs] = useState(0);

  function openPrompt(url: string) {
    if (!isVisible || Date.now() < cooldownEndMs) return;
    // A second request must not change the link that the user is confirming.
    setExternalLink((link) => link ?? { url, pageUrl: pageStore.getState().url });
  }

  function closePrompt() {
    setExternalLink(null);
    setCooldownEndMs(Date.now() + PROMPT_COOLDOWN_MS);
  }

  return (
    <>
      <WebView
        key={webViewKey}
        ref={attachWebView}
        source={source}
        {...createSessionProps(profileName)}
        {...createCapabilityProps(isBackground)}
        {...createLoadEventProps(pageStore)}
        decelerationRate={0.998}
        onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
          const kind = classifyNavigation(url, isTopFrame);
          if (kind === 'external') openPrompt(url);
          return kind === 'page' || kind === 'inline';
        }}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => {
          const kind = classifyNavigation(targetUrl, true);
          if (kind === 'external') openPrompt(targetUrl);
          if (kind === 'page' && isVisible) loadUrl(targetUrl, { isPageRequest: true });
        }}
        // With this handler iOS cancels a download. patches/ removes Android's download listener.
        onFileDownload={() => {
          if (isVisible) toast.getState().showError(browserStrings.noDownloads);
        }}
      />
      {externalLink && (
        <DeferredOverlay>
          <ExternalLinkDialog {...externalLink} onClose={closePrompt} />
        </DeferredOverlay>
      )}
    </>
  );
}
