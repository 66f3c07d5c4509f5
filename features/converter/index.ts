export { ConverterScreen } from './views/ConverterScreen';
