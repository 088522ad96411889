export { TrainScreen as default } from '@/modules/trains/components/TrainScreen';
