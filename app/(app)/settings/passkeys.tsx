export { PasskeyListScreen as default } from '@/src/components/settings/PasskeyListScreen';
