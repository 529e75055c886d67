export { ClientTabs as default } from '../../components/navigation/client-tabs';
