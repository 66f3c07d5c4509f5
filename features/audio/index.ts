export { PlayButton } from './components/PlayButton';
export { RecordControls } from './components/RecordControls';
export { useRecorder, type Recorder } from './hooks/useRecorder';
export { usePlay, useSoundsOf } from './hooks/useSounds';
