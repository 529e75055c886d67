export { TodayScreen as default } from '../../components/jobs/today-screen';
