export { AdGroupScreen as default } from '@/features/campaigns/components/AdGroupScreen';
