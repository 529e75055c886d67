export { HomeScreen as default } from '../../components/browse/home-screen';
