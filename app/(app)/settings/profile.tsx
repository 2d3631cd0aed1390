export { ProfileForm as default } from '@/src/components/settings/ProfileForm';
