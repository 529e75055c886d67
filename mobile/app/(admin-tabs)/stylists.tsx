export { StylistsScreen as default } from '../../components/admin/stylists-screen';
