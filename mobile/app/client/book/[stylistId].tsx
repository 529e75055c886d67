export { BookScreen as default } from '../../../components/booking-form/book-screen';
