export { EventsScreen as default } from '@/modules/events/components/EventsScreen';
