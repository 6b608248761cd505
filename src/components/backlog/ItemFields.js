import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { ITEM_STATUS_DETAILS } from '../../config/backlog.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { listOptions } from '../../utils/options.js';
import ChoiceField from '../forms/ChoiceField.js';
import FieldRow from '../forms/FieldRow.js';
import SwitchField from '../forms/SwitchField.js';
import TextField from '../forms/TextField.js';
import AssigneeField from './AssigneeField.js';
import PointsField from './PointsField.js';
import SourceBugLink from './SourceBugLink.js';
import SprintField from './SprintField.js';

export default function ItemFields() {
  const { title, sourceBugId } = useFormikContext().initialValues;
  const PickerGroup = useLayoutClass().isTablet ? FieldRow : Fragment;
  return (
    <>
      {sourceBugId && <SourceBugLink bugId={sourceBugId} />}
      <TextField
        name="title"
        label="Title"
        isWrapping
        nextFieldName="description"
        autoFocus={!title}
      />
      <TextField name="description" label="Description" placeholder="Optional" multiline />
      <ChoiceField name="status" label="Status" options={listOptions(ITEM_STATUS_DETAILS)} />
      <PointsField />
      <PickerGroup>
        <AssigneeField />
        <SprintField />
      </PickerGroup>
      <SwitchField name="isBlocked" label="Blocked" hint="Work can’t continue for now." />
    </>
  );
}
