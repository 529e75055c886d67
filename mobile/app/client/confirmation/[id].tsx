export { ConfirmationScreen as default } from '../../../components/booking-form/confirmation-screen';
