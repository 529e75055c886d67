export { StartRedirect as default } from '../components/navigation/start-redirect';
