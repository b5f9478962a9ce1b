export { HOME_RADIUS_METERS, HomeMap } from './HomeMap';
export { LocationMap } from './LocationMap';
export { RouteMap } from './RouteMap';
