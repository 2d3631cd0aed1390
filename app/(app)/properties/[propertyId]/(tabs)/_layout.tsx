export { PropertyTabs as default } from '@/src/components/properties/PropertyTabs';
