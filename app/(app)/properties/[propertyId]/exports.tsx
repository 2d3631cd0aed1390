export { ExportListScreen as default } from '@/src/components/exports/ExportListScreen';
