import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Microphone, Speaker } from '../services';

// iOS plays through the earpiece for as long as recording is allowed. Mixing leaves the learner's
// music alone: ducked, it would stay low after a recording.
const setMode = (allowsRecording: boolean) =>
  setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });

export function phoneSpeaker(): Speaker {
  let player: AudioPlayer | null = null;

  function stop() {
    // No pause() first: on iOS it ends the audio session 100 ms later, under a new recording.
    player?.remove();
    player?.release();
    player = null;
  }

  return {
    async play(uri) {
      await setMode(false);
      stop();
      player = createAudioPlayer({ uri });
      player.play();
    },
    stop,
  };
}

export const phoneMicrophone: Microphone = {
  requestAccess: async () => (await requestRecordingPermissionsAsync()).granted,

  async record(maxSeconds) {
    // Mono AAC in .m4a, which both platforms and the AI can play.
    const options = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
    const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
    const recorder = new AudioModule.AudioRecorder({ ...options, ...platformOptions });

    async function release() {
      recorder.release();
      await setMode(false);
    }

    const ended = new Promise<string>((resolve, reject) => {
      recorder.addListener('recordingStatusUpdate', ({ isFinished, url, error }) => {
        if (!isFinished) return;
        if (url) resolve(url);
        else reject(new Error(error ?? 'The recording failed.'));
      });
    });

    try {
      await setMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxSeconds });
    } catch (error) {
      await release();
      throw error;
    }

    return { stop: async () => recorder.stop(), finished: ended.finally(release) };
  },
};
