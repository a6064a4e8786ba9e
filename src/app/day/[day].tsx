export { TripDayScreen as default } from '@/features/trip/TripDayScreen';
