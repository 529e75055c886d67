export { ScheduleScreen as default } from '../../components/jobs/schedule-screen';
