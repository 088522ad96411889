export { MembershipStack as default } from '@/modules/auth/components/MembershipStack';
