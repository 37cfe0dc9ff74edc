export { CommunitiesScreen as default } from '@/features/campaigns/components/CommunitiesScreen';
