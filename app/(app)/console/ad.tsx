export { AdEditorScreen as default } from '@/features/ads/AdEditorScreen';
