export { NotSavedScreen as default } from '@/src/components/not-saved/NotSavedScreen';
