export { PreferencesScreen as default } from '@/modules/settings/components/PreferencesScreen';
