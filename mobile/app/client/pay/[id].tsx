export { PayScreen as default } from '../../../components/payments/pay-screen';
