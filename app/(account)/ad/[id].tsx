export { AdScreen as default } from '@/features/campaigns/components/AdScreen';
