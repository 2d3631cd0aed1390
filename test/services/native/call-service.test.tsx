import { render } from '@testing-library/react-native';
import { mediaDevices, MediaStream, MediaStreamTrack } from 'react-native-webrtc';

import { nativeCallService } from '@/src/services/native/call-service';
import { NativeVideoView } from '@/src/services/native/NativeVideoView';

jest.mock('react-native-incall-manager', () => ({}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStreamTrack: class {
    stop = jest.fn();
    release = jest.fn();
  },
  MediaStream: jest.fn(),
  RTCIceCandidate: class {},
  RTCPeerConnection: class {},
  RTCView: () => null,
}));

it('releases a new stream but keeps its track', async () => {
  const track = new MediaStreamTrack();
  const stream = { getTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(stream);

  expect(await nativeCallService.openTrack({ audio: true })).toBe(track);
  expect(stream.release).toHaveBeenCalledWith(false);
});

it('releases a closed track, which frees the camera', () => {
  const track = new MediaStreamTrack();

  nativeCallService.closeTrack(track);

  expect(track.release).toHaveBeenCalled();
});

it('removes a track from its video view before it releases the track', () => {
  const track = new MediaStreamTrack();
  const stream = { toURL: jest.fn(), removeTrack: jest.fn(), release: jest.fn() };
  MediaStream.mockReturnValue(stream);
  render(<NativeVideoView track={track} />);

  nativeCallService.closeTrack(track);

  expect(stream.removeTrack.mock.invocationCallOrder[0]).toBeLessThan(
    track.release.mock.invocationCallOrder[0],
  );
});

it('does not report the null candidate that ends gathering', () => {
  const onIceCandidate = jest.fn();

  nativeCallService.createPeerConnection([], { onIceCandidate }).onicecandidate({ candidate: null });

  expect(onIceCandidate).not.toHaveBeenCalled();
});
