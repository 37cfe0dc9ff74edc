export { SortSheet as default } from '@/features/campaigns/components/SortSheet';
