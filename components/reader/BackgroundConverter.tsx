import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { LivePage } from '@/components/browser/LivePage';
import { usePageStore } from '@/hooks/usePageStore';
import { convertWhenLoaded, type LinkConversion } from '@/store/convertWhenLoaded';

interface Props {
  /** Later changes are ignored; change the `key` to convert another page. */
  url: string;
  onResult(result: LinkConversion): void;
}

/** Loads `url` in an invisible web view and converts it. Unmounting cancels. */
export function BackgroundConverter({ url, onResult }: Props) {
  const pageStore = usePageStore(url);
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    void convertWhenLoaded(pageStore, controller.signal).then((result) => {
      if (!controller.signal.aborted) reportResult(result);
    });
    return () => controller.abort();
  }, [pageStore]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.invisible]} aria-hidden>
      <LivePage pageStore={pageStore} isBackground />
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0, pointerEvents: 'none' },
});
