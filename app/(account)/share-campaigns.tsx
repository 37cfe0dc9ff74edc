export { ShareSheet as default } from '@/features/campaigns/components/ShareSheet';
