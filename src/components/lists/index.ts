export { ListDetailScreen, usePaneSelection } from './ListDetailScreen';
export { MonthList } from './MonthList';
