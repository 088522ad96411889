export { DepartureBoardScreen as default } from '@/modules/departures/components/DepartureBoardScreen';
