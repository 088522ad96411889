export { SignInScreen as default } from '@/modules/auth/components/SignInScreen';
