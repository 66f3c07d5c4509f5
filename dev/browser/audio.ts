import type { Microphone, Speaker } from '@/lib/device';

export function browserSpeaker(): Speaker {
  const element = document.body.appendChild(new Audio());
  return {
    async play(uri) {
      element.src = uri;
      await element.play().catch((error: Error) => {
        // The next sound has taken its place.
        if (error.name !== 'AbortError') throw error;
      });
    },
    stop: () => element.pause(),
  };
}

const openStream = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const browserMicrophone: Microphone = {
  async requestAccess() {
    const stream = await openStream().catch(() => null);
    if (stream) closeStream(stream);
    return stream !== null;
  },

  async record(maxSeconds) {
    const stream = await openStream();
    const recorder = new MediaRecorder(stream);
    const limit = setTimeout(() => recorder.stop(), maxSeconds * 1000);
    const finished = new Promise<string>((resolve) => {
      recorder.ondataavailable = ({ data }) => {
        clearTimeout(limit);
        closeStream(stream);
        resolve(URL.createObjectURL(data));
      };
    });
    recorder.start();
    return { stop: async () => recorder.stop(), finished };
  },
};
