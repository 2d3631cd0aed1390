export { PropertyForm as default } from '@/src/components/properties/PropertyForm';
