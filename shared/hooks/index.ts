export { useAction } from './useAction';
export { useAnnouncement } from './useAnnouncement';
export { useLoadOnce } from './useLoadOnce';
export { useTemporaryFile } from './useTemporaryFile';
