import type { AudioUpload } from './api';

export interface MicrophoneStatus {
  /** False once the system has taken the microphone, for example for a phone call. */
  isRecording: boolean;
  /** The input level, from 0 for silence to 1. */
  level: number;
}

export interface Microphone {
  startRecording(): Promise<void>;
  getStatus(): MicrophoneStatus;
  /** Resolves to the URI of the audio, which the caller keeps or drops through `RecordingStorage`. */
  stopRecording(): Promise<string>;
}

export interface Recorder {
  /** True when only the system settings can grant the permission. Never shows a prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Shows the system's prompt where it is needed, and resolves to whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  /** A React hook, because expo-audio ties a recorder's lifetime to a component's. */
  useMicrophone: () => Microphone;
}

/** Holds recordings, across restarts, until they are transcribed. */
export interface RecordingStorage {
  /** Takes over the audio at `uri`, which a `Microphone` returned. */
  keepAudio(uri: string, recordingId: string): Promise<void>;
  /** Frees the audio at `uri` of a cancelled recording. */
  dropAudio(uri: string): void;
  readRecording(recordingId: string): Promise<AudioUpload | undefined>;
  deleteRecording(recordingId: string): Promise<void>;
  deleteAllRecordings(): Promise<void>;
}
