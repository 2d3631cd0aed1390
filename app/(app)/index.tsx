export { PropertyListScreen as default } from '@/src/components/properties/PropertyListScreen';
