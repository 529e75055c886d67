export { AdminBookingScreen as default } from '../../../components/admin/admin-booking-screen';
