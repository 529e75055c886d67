export { ChatScreen as default } from '../../../../components/messages/chat-screen';
