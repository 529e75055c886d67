export { StylistTabs as default } from '../../components/navigation/stylist-tabs';
