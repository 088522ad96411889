export { TermsScreen as default } from '@/modules/auth/components/TermsScreen';
