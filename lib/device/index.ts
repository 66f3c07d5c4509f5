import { requiredContext } from '../requiredContext';
import type { Services } from './services';

export type * from './services';

export const [ServicesProvider, useServices] = requiredContext<Services>('Services');
