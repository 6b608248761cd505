import Screen from '../../components/common/Screen.js';

export default function WorkspaceScreen() {
  return <Screen title="Workspace" />;
}
