import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView as PlayerView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { VideoService, VideoViewProps } from '../videoService';

const PROGRESS_INTERVAL_SECONDS = 0.25;

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function VideoView(props: VideoViewProps): ReactElement {
  const { url, isMuted, isPaused, onProgress, onEnd, onError } = props;
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_SECONDS;
    // An AirPlay receiver has its own controls, with which the member could seek.
    newPlayer.allowsExternalPlayback = false;
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
  useEventListener(player, 'playToEnd', () => onEnd());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (isPaused) {
      player.pause();
      return;
    }
    player.play();
    // A phone call or Siri pauses the player, which has no controls with which to resume.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') player.play();
    });
    return () => subscription.remove();
  }, [player, isPaused]);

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
