import Screen from '../../components/common/Screen.js';

export default function InboxScreen() {
  return <Screen title="Inbox" />;
}
