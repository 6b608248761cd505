import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import Screen from './Screen.js';
import StateMessage from './StateMessage.js';

const ROLE_REASON = {
  title: 'Your role can’t change this',
  message: 'Ask a manager of the project if it needs a change.',
};

/** Shown when a link or a role change leaves the user on a screen that they cannot use. */
export default function RoleRestrictedScreen({ title, reason = ROLE_REASON }) {
  const { goBack } = useScreenFrame();
  return (
    <Screen title={title}>
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title={reason.title}
        message={reason.message}
        actionLabel="Go back"
        onAction={goBack}
      />
    </Screen>
  );
}
