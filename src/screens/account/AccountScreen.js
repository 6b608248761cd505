import Screen from '../../components/common/Screen.js';

export default function AccountScreen() {
  return <Screen title="Account" />;
}
