export { AdminStylistScreen as default } from '../../../components/admin/admin-stylist-screen';
