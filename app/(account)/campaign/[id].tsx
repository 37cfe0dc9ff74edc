export { CampaignScreen as default } from '@/features/campaigns/components/CampaignScreen';
