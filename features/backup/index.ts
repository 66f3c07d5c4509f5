export { TransferDialog } from './components/TransferDialog';
export { useTransfer } from './hooks/useTransfer';
export { KeptCopiesScreen } from './views/KeptCopiesScreen';
