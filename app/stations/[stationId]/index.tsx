export { StationDetailScreen as default } from '@/modules/stations/components/StationDetailScreen';
