export { default as charts } from './charts.json';
export { default as common } from './common.json';
