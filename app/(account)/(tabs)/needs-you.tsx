export { NeedsYouScreen as default } from '@/features/needs-you/components/NeedsYouScreen';
