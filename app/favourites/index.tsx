export { FavouritesEditorScreen as default } from '@/modules/favourites/components/FavouritesEditorScreen';
