export * from './mutations';
export * from './noteDrafts';
export * from './queries';
