import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import Screen from './Screen.js';
import StateMessage from './StateMessage.js';

/** Shown when a link or a role change leaves the user on a screen that their role cannot use. */
export default function RoleRestrictedScreen({ title }) {
  const { goBack } = useScreenFrame();
  return (
    <Screen title={title}>
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title="Your role can’t change this"
        message="Ask a manager of the project if you need to."
        actionLabel="Go back"
        onAction={goBack}
      />
    </Screen>
  );
}
