export { DeletedRecordsScreen as default } from '@/src/components/recently-deleted/DeletedRecordsScreen';
