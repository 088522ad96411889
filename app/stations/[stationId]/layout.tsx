export { StationLayoutScreen as default } from '@/modules/stations/components/StationLayoutScreen';
