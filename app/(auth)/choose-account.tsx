export { ChooseAccountScreen as default } from '@/features/accounts/components/ChooseAccountScreen';
