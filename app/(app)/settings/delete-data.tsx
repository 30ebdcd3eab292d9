export { DeleteDataScreen as default } from '@/features/account/DeleteDataScreen';
