export { DocumentListScreen as default } from '@/src/components/documents/DocumentListScreen';
