export { BalancesScreen as default } from '../../components/admin/balances-screen';
