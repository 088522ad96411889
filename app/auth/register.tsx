export { RegisterScreen as default } from '@/modules/auth/components/RegisterScreen';
