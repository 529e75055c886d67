export { ProfileScreen as default } from '../../components/business/profile-screen';
