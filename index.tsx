import { registerRootComponent } from 'expo';
import { createGemini } from '@/features/ai/lib';
import type { Services } from '@/lib/device';
import { phoneServices } from '@/lib/device/phone';
import { AppRoot } from './AppRoot';

const services: Services = {
  ...phoneServices(require('./assets/generated')),
  // Made when it is needed, so that start-up evaluates none of the AI's code.
  ai: (request, key, signal) =>
    createGemini({ url: process.env.EXPO_PUBLIC_AI_URL })(request, key, signal),
};

registerRootComponent(() => <AppRoot services={services} />);
