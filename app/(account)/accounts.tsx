export { AccountsScreen as default } from '@/features/accounts/components/AccountsScreen';
