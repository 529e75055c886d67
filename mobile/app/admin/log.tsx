export { AdminLogScreen as default } from '../../components/admin/admin-log-screen';
