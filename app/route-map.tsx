export { RouteMapScreen as default } from '@/modules/routeMap/components/RouteMapScreen';
