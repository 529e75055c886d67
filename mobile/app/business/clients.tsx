export { ClientsScreen as default } from '../../components/jobs/clients-screen';
