export { AuthLayout as default } from '@/modules/auth/components/AuthLayout';
