export { PositionsScreen as default } from '@/modules/positions/components/PositionsScreen';
