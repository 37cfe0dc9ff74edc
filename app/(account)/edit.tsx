export { EditSheet as default } from '@/features/editing/components/EditSheet';
