export { NotFoundScreen as default } from '@/modules/app/components/NotFoundScreen';
