export { CodeScreen as default } from '@/modules/auth/components/CodeScreen';
