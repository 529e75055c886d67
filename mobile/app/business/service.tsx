export { ServiceScreen as default } from '../../components/business/services/service-screen';
