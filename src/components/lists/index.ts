export { ListDetailScreen, usePaneSelection } from './ListDetailScreen';
export { MonthList, type MonthListQuery } from './MonthList';
