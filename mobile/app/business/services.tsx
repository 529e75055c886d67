export { ServicesScreen as default } from '../../components/business/services/services-screen';
