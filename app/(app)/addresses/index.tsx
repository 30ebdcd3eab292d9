export { AddressBookScreen as default } from '@/features/shop/addresses/AddressBookScreen';
