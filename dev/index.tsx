import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '@/AppRoot';
import type { Services } from '@/lib/device';
import { phoneServices } from '@/lib/device/phone';
import { browserServices } from './browser';
import { DevPanel } from './DevPanel';
import { createFakeAi } from './fakeAi';
import { createTravellingClock } from './travellingClock';

const generated = require('../assets/generated');
const fakeAi = createFakeAi({ delayMs: 600 });
const clock = createTravellingClock();

const services: Services = {
  ...(Platform.OS === 'web' ? browserServices(generated) : phoneServices(generated)),
  clock,
  ai: fakeAi.ask,
};

registerRootComponent(() => (
  <AppRoot services={services}>
    <DevPanel fakeAi={fakeAi} clock={clock} />
  </AppRoot>
));
