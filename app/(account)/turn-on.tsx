export { TurnOnSheet as default } from '@/features/editing/components/TurnOnSheet';
