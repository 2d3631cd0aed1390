export { PropertyDetailScreen as default } from '@/src/components/properties/PropertyDetailScreen';
