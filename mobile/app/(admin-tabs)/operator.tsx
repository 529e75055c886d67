export { OperatorScreen as default } from '../../components/admin/operator-screen';
