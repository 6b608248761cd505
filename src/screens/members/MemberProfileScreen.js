import CardsSkeleton from '../../components/common/CardsSkeleton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import StateMessage from '../../components/common/StateMessage.js';
import ContactRows from '../../components/members/ContactRows.js';
import ProfileHero from '../../components/members/ProfileHero.js';
import SharedProjects from '../../components/members/SharedProjects.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useSession } from '../../hooks/useSession.js';
import { useSharedMemberships } from '../../hooks/useSharedMemberships.js';

export default function MemberProfileScreen({ navigation, route }) {
  const { userId, projectId } = route.params;
  const { goBack } = useScreenFrame();
  const isCurrentUser = useSession().userId === userId;
  const membershipsResult = useSharedMemberships(userId);
  const person = membershipsResult.data?.[0];

  const editButton = {
    label: 'Edit profile',
    variant: 'secondary',
    onPress: () => navigation.navigate('ProfileEditor'),
  };
  const messageButton = {
    label: 'Message',
    icon: 'chatbubble-outline',
    onPress: () => navigation.navigate('Conversation', { recipientId: userId }),
  };

  return (
    <Screen title="Profile" buttons={[person && (isCurrentUser ? editButton : messageButton)]}>
      <QueryBoundary
        queryResult={membershipsResult}
        skeleton={<CardsSkeleton heights={[226, 124, 76]} />}
        emptyState={
          <StateMessage
            icon="person-outline"
            tone="neutral"
            title="Profile not available"
            message="You can see a person’s profile only while you share a project."
            actionLabel="Go back"
            onAction={goBack}
          />
        }
      >
        {(memberships) => (
          <ScrollContent>
            <ProfileHero person={person} />
            <ContactRows person={person} />
            <SharedProjects memberships={memberships} projectId={projectId} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
