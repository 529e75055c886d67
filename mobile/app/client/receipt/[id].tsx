export { ReceiptScreen as default } from '../../../components/payments/receipt-screen';
