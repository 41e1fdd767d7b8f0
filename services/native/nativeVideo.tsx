import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView as PlayerView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoService, VideoViewProps } from '../videoService';

const PROGRESS_INTERVAL_SECONDS = 0.25;

// expo-video has no event for a pause by the system, which leaves the player ready but not playing.
// The same state occurs briefly at the start, after buffering and at the end.
const SYSTEM_PAUSE_DELAY_MS = 1000;

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function VideoView(props: VideoViewProps): ReactElement {
  const { url, isMuted, isPaused, onProgress, onSystemPause, onEnd, onError } = props;
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
    // An AirPlay receiver has its own controls, with which the member could seek.
    newPlayer.allowsExternalPlayback = false;
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
  useEventListener(player, 'playToEnd', () => onEnd());
  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'error') onError();
  });

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const handleSystemPause = useEffectEvent(onSystemPause);
  useEffect(() => {
    if (isPaused || isPlaying || status !== 'readyToPlay') return;
    const timer = setTimeout(() => handleSystemPause(), SYSTEM_PAUSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPaused, isPlaying, status]);

  return (
    <PlayerView
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      requiresLinearPlayback
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={{ enable: false }}
      playsInline
    />
  );
}

export const nativeVideo: VideoService = { VideoView };

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
