export { HOME_RADIUS_METERS, HomeMap } from './HomeMap';
export { LocationMap } from './LocationMap';
export type { RoutePoint } from './replayPose';
export { RouteMap } from './RouteMap';
