export { LicenceScreen as default } from '../../components/business/licence/licence-screen';
