export { FloorMapScreen as default } from '@/modules/stations/components/FloorMapScreen';
