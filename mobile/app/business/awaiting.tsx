export { AwaitingScreen as default } from '../../components/earnings/awaiting-screen';
