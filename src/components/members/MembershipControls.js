import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isSoleManager } from '../../../domain/members.js';
import { ROLE_DETAILS } from '../../config/roles.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { listOptions } from '../../utils/options.js';
import Button from '../common/Button.js';
import DestructiveButton from '../common/DestructiveButton.js';
import Notice from '../common/Notice.js';
import OptionSheet from '../common/OptionSheet.js';

const SELF_DEMOTION_CONFIRMATION = {
  title: 'Stop being a manager?',
  message: 'Your invites stop working, and only another manager can give you the role back.',
  confirmLabel: 'Change my role',
  isDestructive: true,
};

/** A manager's buttons to change a member's role or remove them. */
export default function MembershipControls({ member }) {
  const { projectId, userId: memberId, displayName } = member;
  const navigation = useNavigation();
  const { callFunction } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isCurrentUser = useSession().userId === memberId;
  const { members } = useMembers(projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [changeRole, isChangingRole] = useOnlineAction(async (role) => {
    await callFunction('changeMemberRole', { projectId, memberId, role });
    showToast({ message: `Role changed to ${ROLE_DETAILS[role].label}` });
  });

  async function handleRoleSelect(role) {
    if (role === member.role) return;
    if (isCurrentUser && !(await requestConfirmation(SELF_DEMOTION_CONFIRMATION))) return;
    await changeRole(role);
  }

  async function removeMember() {
    await callFunction('removeMember', { projectId, memberId });
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: `${displayName} was removed` });
  }

  if (isSoleManager(members, memberId)) {
    return (
      <Notice message="You’re the only manager. To change your role, make someone else a manager first." />
    );
  }
  return (
    <>
      <Button
        label="Change role"
        variant="secondary"
        isLoading={isChangingRole}
        onPress={() => setIsSheetOpen(true)}
      />
      {!isCurrentUser && (
        <DestructiveButton
          label="Remove from project"
          confirmation={{
            title: `Remove ${displayName}?`,
            message:
              'They lose access at once, and their open items become unassigned. Their name stays on past work.',
            confirmLabel: 'Remove',
          }}
          onConfirm={removeMember}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title="Role"
          options={listOptions(ROLE_DETAILS)}
          value={member.role}
          onSelect={handleRoleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
