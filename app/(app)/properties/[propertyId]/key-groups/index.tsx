export { KeyGroupListScreen as default } from '@/src/components/key-groups/KeyGroupListScreen';
