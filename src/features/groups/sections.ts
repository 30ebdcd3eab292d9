export { GroupConsoleRows } from './components/GroupConsoleRows';
export { GroupsPane } from './components/GroupsPane';
export { StarGroupTab } from './components/StarGroupTab';
