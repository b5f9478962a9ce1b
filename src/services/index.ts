export { type Clock, createFixedClock, systemClock } from './clock';
export type { Adapters, Services } from './Services';
export { ServicesContext, useServices } from './ServicesContext';
