import { ConverterScreen } from '@/features/converter';

export default function ConverterRoute() {
  return <ConverterScreen />;
}
