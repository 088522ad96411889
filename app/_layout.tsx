export { RootLayout as default } from '@/modules/app/components/RootLayout';

/** Puts Home under a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };
