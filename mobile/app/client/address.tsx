export { AddressScreen as default } from '../../components/addresses/address-screen';
