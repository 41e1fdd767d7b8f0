import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { nativeVideo } from '@services/native/nativeVideo';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderVideo(overrides = {}) {
  const player = Object.assign(new EventEmitter(), { play: jest.fn(), pause: jest.fn() });
  useVideoPlayer.mockImplementation((_url, setUp) => {
    setUp(player);
    return player;
  });
  const handlers = {
    onProgress: jest.fn(),
    onSystemPause: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  const props = { url: 'https://town.example/advert.mp4', isMuted: false, isPaused: false };
  render(<nativeVideo.VideoView {...props} {...handlers} {...overrides} />);
  return { player, ...handlers };
}

function emitPlayerState(player, status, isPlaying) {
  act(() => {
    player.emit('statusChange', { status });
    player.emit('playingChange', { isPlaying });
  });
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

test('starts playing', () => {
  const { player } = renderVideo();

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('reports a system pause when a ready player has not played for a second', () => {
  const { player, onSystemPause } = renderVideo();
  emitPlayerState(player, 'readyToPlay', true);

  emitPlayerState(player, 'readyToPlay', false);
  advanceTime(1000);

  expect(onSystemPause).toHaveBeenCalledTimes(1);
});

test('reports no system pause when the player starts within a second', () => {
  const { player, onSystemPause } = renderVideo();
  emitPlayerState(player, 'readyToPlay', false);
  advanceTime(999);

  emitPlayerState(player, 'readyToPlay', true);
  advanceTime(1000);

  expect(onSystemPause).not.toHaveBeenCalled();
});

test('reports no system pause while buffering', () => {
  const { player, onSystemPause } = renderVideo();

  emitPlayerState(player, 'loading', false);
  advanceTime(1000);

  expect(onSystemPause).not.toHaveBeenCalled();
});

test('reports no system pause while the app pauses the video', () => {
  const { player, onSystemPause } = renderVideo({ isPaused: true });

  emitPlayerState(player, 'readyToPlay', false);
  advanceTime(1000);

  expect(onSystemPause).not.toHaveBeenCalled();
});

test('offers no way to seek', () => {
  const { player } = renderVideo();

  expect(screen.root.props).toMatchObject({ nativeControls: false, requiresLinearPlayback: true });
  expect(player.allowsExternalPlayback).toBe(false);
});

test('does not play while paused', () => {
  const { player } = renderVideo({ isPaused: true });

  expect(player.play).not.toHaveBeenCalled();
  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('mutes the player', () => {
  const { player } = renderVideo({ isMuted: true });

  expect(player.muted).toBe(true);
});

test('reports the position four times a second', () => {
  const { player, onProgress } = renderVideo();

  act(() => player.emit('timeUpdate', { currentTime: 2.5 }));

  expect(player.timeUpdateEventInterval).toBe(0.25);
  expect(onProgress.mock.calls).toEqual([[2.5]]);
});

test('reports the end', () => {
  const { player, onEnd } = renderVideo();

  act(() => player.emit('playToEnd'));

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['error', 1],
  ['loading', 0],
])('reports the status %s as %i errors, and never as the end', (status, errorCount) => {
  const { player, onEnd, onError } = renderVideo();

  act(() => player.emit('statusChange', { status }));

  expect(onError).toHaveBeenCalledTimes(errorCount);
  expect(onEnd).not.toHaveBeenCalled();
});
