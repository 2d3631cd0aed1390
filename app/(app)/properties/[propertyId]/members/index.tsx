export { MemberListScreen as default } from '@/src/components/members/MemberListScreen';
