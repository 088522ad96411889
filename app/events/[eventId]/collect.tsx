export { CollectStampScreen as default } from '@/modules/beacons/components/CollectStampScreen';
