import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { bestEffort } from '@/lib/async';
import { useServices, type Take } from '@/lib/device';
import { useAction } from '@/shared/hooks';

export type Recorder = ReturnType<typeof useRecorder>;

/** Records until it is stopped, time is up or the app leaves the foreground. */
export function useRecorder(
  maxSeconds: number,
  onRecorded: (uri: string, seconds: number) => void,
) {
  const { t } = useTranslation();
  const { microphone, speaker, files, clock } = useServices();
  const [take, setTake] = useState<Take | null>(null);
  const [seconds, setSeconds] = useState(0);
  const [isDenied, setDenied] = useState(false);
  const isOnScreen = useRef(true);

  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
    };
  }, []);

  useEffect(() => {
    if (!take) return;
    const ticker = setInterval(
      () => setSeconds((passed) => Math.min(passed + 1, maxSeconds)),
      1000,
    );
    const leaving = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void bestEffort(take.stop);
    });
    return () => {
      clearInterval(ticker);
      leaving.remove();
      if (!isOnScreen.current) void bestEffort(take.stop);
    };
  }, [take, maxSeconds]);

  const recording = useAction(async () => {
    const isAllowed = await microphone.requestAccess();
    setDenied(!isAllowed);
    if (!isAllowed) return;

    speaker.stop();
    const started = await microphone.record(maxSeconds);
    const startedAt = clock.now().getTime();
    if (!isOnScreen.current) void bestEffort(started.stop);
    setSeconds(0);
    setTake(started);
    const uri = await started.finished.finally(() => setTake(null));

    const length = Math.round((clock.now().getTime() - startedAt) / 1000);
    if (isOnScreen.current) onRecorded(uri, Math.min(Math.max(length, 1), maxSeconds));
    else files.discard(uri);
  }, t('audio.recordFailed'));

  return {
    isRecording: take !== null,
    isDenied,
    seconds,
    maxSeconds,
    start: () => recording.run(),
    stop: () => take && bestEffort(take.stop),
  };
}
