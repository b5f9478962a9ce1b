export { default as app } from './app.json';
export { default as charts } from './charts.json';
export { default as checks } from './checks.json';
export { default as common } from './common.json';
export { default as link } from './link.json';
export { default as signIn } from './signIn.json';
export { default as trips } from './trips.json';
export { default as widgets } from './widgets.json';
