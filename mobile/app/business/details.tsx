export { DetailsScreen as default } from '../../components/business/details/details-screen';
