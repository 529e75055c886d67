export { PayoutsScreen as default } from '../../components/earnings/payouts-screen';
