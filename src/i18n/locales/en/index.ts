export { default as charts } from './charts.json';
export { default as common } from './common.json';
export { default as link } from './link.json';
export { default as app } from './app.json';
export { default as signIn } from './signIn.json';
