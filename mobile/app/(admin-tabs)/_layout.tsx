export { AdminTabs as default } from '../../components/navigation/admin-tabs';
