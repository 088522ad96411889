export { BusScreen as default } from '@/modules/bus/components/BusScreen';
