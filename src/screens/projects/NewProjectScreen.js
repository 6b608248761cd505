import { useState } from 'react';
import { addCalendarDays, getCalendarDate } from '../../../domain/calendar.js';
import { projectSchema } from '../../../domain/project.js';
import FormScreen from '../../components/forms/FormScreen.js';
import ProjectFields from '../../components/projects/ProjectFields.js';
import { useCallFunction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useSwitchProject } from '../../hooks/useSwitchProject.js';
import { retryWhileProfileMissing } from '../../utils/profileRetry.js';

const DEFAULT_DURATION_DAYS = 90;

function createInitialValues({ clock, timezone }) {
  const startDate = getCalendarDate(clock.getCurrentTime(), timezone);
  const endDate = addCalendarDays(startDate, DEFAULT_DURATION_DAYS - 1);
  return {
    ...projectSchema.getDefault(),
    startDate,
    endDate,
    budgetTotalMinor: null,
    currency: 'USD',
    timezone,
  };
}

export default function NewProjectScreen() {
  const services = useServices();
  const callFunction = useCallFunction();
  const switchProject = useSwitchProject();
  const [projectId] = useState(services.database.generateId);
  const [initialValues] = useState(() => createInitialValues(services));

  async function handleSubmit(fields) {
    await retryWhileProfileMissing(() => callFunction('createProject', { ...fields, projectId }));
    await switchProject(projectId);
  }

  return (
    <FormScreen
      title="New project"
      schema={projectSchema}
      initialValues={initialValues}
      onSubmit={handleSubmit}
    >
      <ProjectFields isNew />
    </FormScreen>
  );
}
