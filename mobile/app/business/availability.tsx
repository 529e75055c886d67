export { AvailabilityScreen as default } from '../../components/business/availability/availability-screen';
