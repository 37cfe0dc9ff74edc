export { HistoryScreen as default } from '@/features/campaigns/components/HistoryScreen';
