export { BookingScreen as default } from '../../../../components/bookings/booking-screen';
