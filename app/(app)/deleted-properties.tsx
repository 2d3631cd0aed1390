export { DeletedPropertiesScreen as default } from '@/src/components/recently-deleted/DeletedPropertiesScreen';
