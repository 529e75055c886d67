export { CardsScreen as default } from '../../components/payments/cards-screen';
