export { StationPickerScreen as default } from '@/modules/favourites/components/StationPickerScreen';
