export { AddressesScreen as default } from '../../components/addresses/addresses-screen';
