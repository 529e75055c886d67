export { MoveScreen as default } from '../../../../components/moves/move-screen';
