export { AddressEditorScreen as default } from '@/features/shop/addresses/AddressEditorScreen';
