export { useAction } from './useAction';
export { useAnnouncement } from './useAnnouncement';
export { useLeaveGuard } from './useLeaveGuard';
export { useLoadOnce } from './useLoadOnce';
export { useTemporaryFile } from './useTemporaryFile';
