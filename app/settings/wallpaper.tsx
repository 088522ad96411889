export { WallpaperScreen as default } from '@/modules/settings/components/WallpaperScreen';
