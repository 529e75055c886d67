export { EditAccountScreen as default } from '../../../components/account/edit-account-screen';
