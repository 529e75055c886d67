export { BalanceScreen as default } from '../../../components/admin/balance-screen';
