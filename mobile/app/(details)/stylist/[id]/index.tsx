export { StylistProfileScreen as default } from '../../../../components/stylist-profile/stylist-profile-screen';
