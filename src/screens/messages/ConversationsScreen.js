import Screen from '../../components/common/Screen.js';

export default function ConversationsScreen() {
  return <Screen title="Messages" />;
}
