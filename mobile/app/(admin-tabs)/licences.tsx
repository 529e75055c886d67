export { LicencesScreen as default } from '../../components/admin/licences-screen';
