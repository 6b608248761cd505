import { useFormikContext } from 'formik';
import { MERGE_MARKERS } from '../../../domain/docMerge.js';
import Notice from '../common/Notice.js';

/** Says what the user should know about the draft before saving it, if anything. */
export default function DocDraftNotice({ isDeleted, hasConflict, onResolve }) {
  const { values } = useFormikContext();

  if (isDeleted) {
    return (
      <Notice tone="warning" message="This doc was deleted. Saving adds your text as a new doc." />
    );
  }
  if (hasConflict) {
    return (
      <Notice
        tone="warning"
        icon="git-merge-outline"
        message="A newer version has been saved."
        actionLabel="Resolve"
        onAction={onResolve}
      />
    );
  }
  if (Object.values(MERGE_MARKERS).some((marker) => values.body.includes(marker))) {
    return (
      <Notice
        tone="warning"
        message="You both changed the same part. Both versions are in the text, marked with ▼. Keep what you need."
      />
    );
  }
  return null;
}
