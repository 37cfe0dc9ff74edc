export { CampaignsScreen as default } from '@/features/campaigns/components/CampaignsScreen';
