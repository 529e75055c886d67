export { DetailStack as default } from '../../components/navigation/detail-stack';
