export { PasswordResetScreen as default } from '@/modules/auth/components/PasswordResetScreen';
