export { type Clock, createFixedClock, systemClock } from './clock';
export type { Services } from './Services';
export { ServicesContext, useServices } from './ServicesContext';
