export { TimetableScreen as default } from '@/modules/timetable/components/TimetableScreen';
