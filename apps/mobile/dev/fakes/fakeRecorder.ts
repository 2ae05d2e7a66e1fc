import type { AudioUpload } from '../../src/services/api';
import type {
  Microphone,
  MicrophoneStatus,
  Recorder,
  RecordingStorage,
} from '../../src/services/recorder';

/** Set `isRecording` to false to act as a phone call that takes the microphone. */
export class FakeRecorder implements Recorder, Microphone {
  permission: 'granted' | 'denied' | 'deniedWhenAsked' = 'granted';
  isRecording = false;
  private recordingCount = 0;

  useMicrophone = (): Microphone => this;

  async isPermissionDenied(): Promise<boolean> {
    return this.permission === 'denied';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'deniedWhenAsked') this.permission = 'denied';
    return this.permission === 'granted';
  }

  async startRecording(): Promise<void> {
    this.isRecording = true;
  }

  getStatus(): MicrophoneStatus {
    return { isRecording: this.isRecording, level: 0.5 };
  }

  async stopRecording(): Promise<string> {
    this.isRecording = false;
    this.recordingCount += 1;
    return `file:///recording-${this.recordingCount}.m4a`;
  }
}

export class FakeRecordingStorage implements RecordingStorage {
  readonly recordings = new Map<string, AudioUpload>();
  readonly droppedUris: string[] = [];

  async keepAudio(uri: string, recordingId: string): Promise<void> {
    this.recordings.set(recordingId, { uri, name: `${recordingId}.m4a`, type: 'audio/mp4' });
  }

  dropAudio(uri: string): void {
    this.droppedUris.push(uri);
  }

  async readRecording(recordingId: string): Promise<AudioUpload | undefined> {
    return this.recordings.get(recordingId);
  }

  async deleteRecording(recordingId: string): Promise<void> {
    this.recordings.delete(recordingId);
  }

  async deleteAllRecordings(): Promise<void> {
    this.recordings.clear();
  }
}
