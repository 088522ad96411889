export { AccountScreen as default } from '@/modules/auth/components/AccountScreen';
