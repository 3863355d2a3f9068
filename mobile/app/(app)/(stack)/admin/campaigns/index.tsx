export { ManagedCampaignsScreen as default } from '@/components/screens/campaigns/ManagedCampaignsScreen';
