export { CouponScreen as default } from '@/modules/events/components/CouponScreen';
