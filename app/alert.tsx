export { AlertScreen as default } from '@/modules/alightAlert/components/AlertScreen';
