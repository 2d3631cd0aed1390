export { DisplayNameScreen as default } from '@/src/components/auth/DisplayNameScreen';
