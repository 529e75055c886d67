export { EarningsScreen as default } from '../../components/earnings/earnings-screen';
