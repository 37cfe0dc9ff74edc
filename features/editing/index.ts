export { BudgetActions } from './components/BudgetActions';
export { EditButton } from './components/EditButton';
export { StatusSwitch } from './components/StatusSwitch';
export { useEntityWrite } from './hooks/useEntityWrite';
