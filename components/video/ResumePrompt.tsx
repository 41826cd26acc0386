import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import { DeferredOverlay } from '@/components/ui/DeferredOverlay';
import { getSiteTitle } from '@/lib/records/site';
import type { PageStore } from '@/store/pageStore';
import type { PageVideoStore } from '@/store/video/pageVideoStore';

import { ResumeDialog } from './ResumeDialog';

interface Props {
  pageStore: PageStore;
  videoStore: PageVideoStore;
}

/** Shows the Resume dialog while there is an offer and the Browser is the top screen. */
export function ResumePrompt({ pageStore, videoStore }: Props) {
  const isFocused = useIsFocused();
  const title = useStore(pageStore, getSiteTitle);
  const { resumeOffer, resumeVideo, restartVideo, dismissOffer } = useStore(videoStore);

  if (!resumeOffer || !isFocused) return null;
  return (
    <DeferredOverlay>
      <ResumeDialog
        key={resumeOffer.videoKey}
        title={title}
        position={resumeOffer}
        onResume={resumeVideo}
        onRestart={restartVideo}
        onDismiss={dismissOffer}
      />
    </DeferredOverlay>
  );
}
