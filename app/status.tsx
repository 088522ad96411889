export { ServiceStatusScreen as default } from '@/modules/status/components/ServiceStatusScreen';
