import type { ComponentType } from 'react';

export type VideoViewProps = {
  url: string;
  isMuted: boolean;
  isPaused: boolean;
  onProgress: (positionSeconds: number) => void;
  /** The system paused the video, as for a call. Setting `isPaused` and clearing it resumes it. */
  onSystemPause: () => void;
  onEnd: () => void;
  onError: () => void;
};

export type VideoService = {
  /** Fills its parent and plays `url` once, without controls or seeking. */
  VideoView: ComponentType<VideoViewProps>;
};
