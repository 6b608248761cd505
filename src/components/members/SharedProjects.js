import { hasPermission } from '../../../domain/permissions.js';
import { ROLE_DETAILS } from '../../config/roles.js';
import { useOwnProjects } from '../../hooks/useOwnProjects.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';
import MembershipControls from './MembershipControls.js';
import RoleBadge from './RoleBadge.js';

/** A person's role in the project with `projectId`, or else in each project shared with the user. */
export default function SharedProjects({ memberships, projectId }) {
  const entries = useOwnProjects().flatMap((project) => {
    const member = memberships.find((membership) => membership.projectId === project.id);
    return member ? [{ project, member }] : [];
  });
  const currentEntry = entries.find(({ project }) => project.id === projectId);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionHeader title={currentEntry ? 'Role' : 'Shared projects'} />
      <RowGroup>
        {(currentEntry ? [currentEntry] : entries).map(({ project, member }) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={currentEntry && ROLE_DETAILS[member.role].description}
            subtitleLineCount={3}
            trailing={<RoleBadge memberRole={member.role} />}
          />
        ))}
      </RowGroup>
      {hasPermission(currentEntry?.project.role, 'member.manage') && (
        <MembershipControls member={currentEntry.member} />
      )}
    </>
  );
}
