export { AlertSettingsScreen as default } from '@/features/alerts/components/AlertSettingsScreen';
