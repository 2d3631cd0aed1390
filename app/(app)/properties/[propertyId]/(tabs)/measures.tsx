export { MeasureListScreen as default } from '@/src/components/measures/MeasureListScreen';
