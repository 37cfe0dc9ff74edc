export { DeleteAccountSheet as default } from '@/features/settings/components/DeleteAccountSheet';
