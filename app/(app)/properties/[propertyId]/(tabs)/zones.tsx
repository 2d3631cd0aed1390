export { ZonesTabScreen as default } from '@/src/components/zones/ZonesTabScreen';
