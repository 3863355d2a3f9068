export { CampaignEditorScreen as default } from '@/components/screens/campaigns/CampaignEditorScreen';
