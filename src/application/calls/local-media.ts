import type { CallService, CameraFacing } from '@/src/services/call-service';
import type { CallState, CallStore } from '@/src/stores/call-store';
import { createCoalescedTask } from '@/src/sync/coalesced-task';

/** Each phone encodes its video once per participant. */
const VIDEO_SIZE = { width: 960, height: 540 };

export type MediaSettings = Pick<CallState, 'isMuted' | 'isCameraOn' | 'isCameraSuspended' | 'cameraFacing'>;

/** Opens and closes the microphone and the camera, so that the store's tracks match its settings. */
export class LocalMedia {
  private readonly service: CallService;
  private readonly store: CallStore;
  private readonly task = createCoalescedTask(() => this.updateTracks());
  private openCameraFacing: CameraFacing | null = null;

  constructor(service: CallService, store: CallStore) {
    this.service = service;
    this.store = store;
  }

  /** Never rejects: a device that cannot be opened is reported in `deniedDevice`. */
  applySettings(settings: Partial<MediaSettings>): Promise<void> {
    this.store.setState(settings);
    return this.task.requestRun();
  }

  private async updateTracks(): Promise<void> {
    await this.updateMicrophone();
    await this.updateCamera();
  }

  private async updateMicrophone(): Promise<void> {
    const { status, isMuted, microphoneTrack } = this.store.getState();
    if (status === 'ended') {
      this.closeTrack('microphoneTrack');
    } else if (microphoneTrack) {
      microphoneTrack.enabled = !isMuted;
    } else if (!isMuted) {
      const track = await this.service.openTrack({ audio: true }).catch(() => undefined);
      this.store.setState(
        track
          ? { microphoneTrack: track, deniedDevice: null }
          : { isMuted: true, deniedDevice: 'microphone' },
      );
    }
  }

  private async updateCamera(): Promise<void> {
    const { status, isCameraOn, isCameraSuspended, cameraFacing } = this.store.getState();
    const isRequired = status !== 'ended' && isCameraOn && !isCameraSuspended;
    if (!isRequired || cameraFacing !== this.openCameraFacing) {
      this.closeTrack('cameraTrack');
    }
    if (isRequired && !this.store.getState().cameraTrack) {
      this.openCameraFacing = cameraFacing;
      const track = await this.service
        .openTrack({ video: { ...VIDEO_SIZE, facingMode: cameraFacing } })
        .catch(() => undefined);
      this.store.setState(
        track ? { cameraTrack: track, deniedDevice: null } : { isCameraOn: false, deniedDevice: 'camera' },
      );
    }
  }

  /** Updates the store first, so that the peer connections stop sending the track before it is released. */
  private closeTrack(field: 'microphoneTrack' | 'cameraTrack'): void {
    const track = this.store.getState()[field];
    if (track) {
      this.store.setState({ [field]: null });
      this.service.closeTrack(track);
    }
  }
}
