import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoService, VideoViewProps } from '@services/videoService';

import type { Device } from './device';

export function createVideoStandIn({ videoEvents }: Device): VideoService {
  function VideoView({ onProgress, onSystemPause, onEnd, onError, ...playback }: VideoViewProps) {
    useEffect(
      () =>
        videoEvents.subscribe((event) => {
          if (event.type === 'progress') onProgress(event.positionSeconds);
          else if (event.type === 'systemPause') onSystemPause();
          else if (event.type === 'end') onEnd();
          else onError();
        }),
      [onProgress, onSystemPause, onEnd, onError],
    );

    // `playback` is passed on so that tests can assert on url, isMuted and isPaused.
    return <View testID="video" style={StyleSheet.absoluteFill} {...playback} />;
  }

  return { VideoView };
}
