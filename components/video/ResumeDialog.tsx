import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { videoStrings } from '@/constants/strings/video';
import { useOverlay } from '@/hooks/useOverlay';
import type { PlaybackPosition } from '@/lib/records/playbackPosition';
import { formatPlaybackTime } from '@/lib/video/formatPlaybackTime';

/** Exactly one of the callbacks runs, after the dialog has closed. */
interface Props {
  title: string;
  position: PlaybackPosition;
  onResume(): void;
  onRestart(): void;
  onDismiss(): void;
}

export function ResumeDialog({ title, position, onResume, onRestart, onDismiss }: Props) {
  const { positionSec, durationSec } = position;
  const chosenAction = useRef(onDismiss);
  const overlay = useOverlay(() => chosenAction.current());

  function chooseAction(action: () => void) {
    void impactAsync(ImpactFeedbackStyle.Light);
    chosenAction.current = action;
    overlay.close();
  }

  return (
    <Dialog overlay={overlay} icon="play" title={title}>
      <ProgressBar label={videoStrings.watched} progress={positionSec / durationSec} />
      <AppText variant="caption" isCentered>
        {videoStrings.timeLeft(durationSec - positionSec)}
      </AppText>
      <Button
        label={videoStrings.resumeAt(formatPlaybackTime(positionSec))}
        onPress={() => chooseAction(onResume)}
      />
      <Button
        variant="secondary"
        label={videoStrings.startOver}
        onPress={() => chooseAction(onRestart)}
      />
    </Dialog>
  );
}
