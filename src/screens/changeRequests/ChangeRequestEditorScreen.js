import { useState } from 'react';
import { changeRequestSchema } from '../../../domain/changeRequests.js';
import ChangeRequestFields from '../../components/changeRequests/ChangeRequestFields.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import Screen from '../../components/common/Screen.js';
import StateMessage from '../../components/common/StateMessage.js';
import FormScreen from '../../components/forms/FormScreen.js';
import FormSkeleton from '../../components/forms/FormSkeleton.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useAssertOnline } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { editChangeRequest, proposeChangeRequest } from '../../services/changeRequests.js';
import { buildChangeRequestQuery } from '../../services/queries/changeRequests.js';

export default function ChangeRequestEditorScreen({ route, navigation }) {
  const changeRequestId = route.params?.changeRequestId;
  const { id: projectId } = useCurrentProject();
  const { database } = useServices();
  const { userId } = useSession();
  const assertOnline = useAssertOnline();
  const canPropose = usePermission('changeRequest.propose');
  const [newRequestId] = useState(database.generateId);

  const requestResult = useLiveQuery(buildChangeRequestQuery(projectId, changeRequestId));
  const isEditable =
    requestResult.data?.proposerId === userId && requestResult.data.status === 'open';
  // The form keeps its text if the request is decided meanwhile; saving then says so.
  const [openedRequest, setOpenedRequest] = useState(null);
  if (!openedRequest && isEditable) setOpenedRequest(requestResult.data);

  const title = changeRequestId ? 'Edit request' : 'Propose a change';
  if (!canPropose) return <RoleRestrictedScreen title={title} />;
  if (changeRequestId && !openedRequest) {
    return (
      <Screen title={title}>
        <QueryBoundary queryResult={requestResult} skeleton={<FormSkeleton />}>
          <StateMessage
            icon="lock-closed-outline"
            tone="neutral"
            title="This request can’t be edited"
            message="Only its proposer can edit a request, and only while it’s open."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        </QueryBoundary>
      </Screen>
    );
  }

  async function handleSubmit(fields) {
    assertOnline();
    if (openedRequest) {
      await editChangeRequest(database, openedRequest, fields);
      navigation.goBack();
    } else {
      await proposeChangeRequest(
        database,
        { id: newRequestId, projectId, proposerId: userId },
        fields,
      );
      navigation.replace('ChangeRequest', { projectId, changeRequestId: newRequestId });
    }
  }

  return (
    <FormScreen
      title={title}
      submitLabel={openedRequest ? 'Save' : 'Propose'}
      schema={changeRequestSchema}
      initialValues={changeRequestSchema.cast(openedRequest ?? {}, { stripUnknown: true })}
      onSubmit={handleSubmit}
    >
      <ChangeRequestFields />
    </FormScreen>
  );
}
