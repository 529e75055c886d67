export { DisputesScreen as default } from '../../components/admin/disputes-screen';
