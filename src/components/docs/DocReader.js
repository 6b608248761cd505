import { StyleSheet, View } from 'react-native';
import { DOC_TYPE_DETAILS } from '../../config/docs.js';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useDocDraft } from '../../hooks/useDocDraft.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import Byline from '../common/Byline.js';
import Notice from '../common/Notice.js';
import DocContent from './DocContent.js';

/** `onEdit` is absent for a role that cannot edit. */
export default function DocReader({ doc, onEdit }) {
  const { getMember } = useMembers(useCurrentProject().id);
  const { hasUnsavedWork } = useDocDraft(doc.id, doc);
  const { paddingHorizontal } = useContentInsets();
  const timeOptions = useTimeOptions();
  const time = doc.isPending ? 'Pending' : formatRelativeTime(doc.updatedAt, timeOptions);

  return (
    <>
      {hasUnsavedWork && onEdit && (
        <View style={[styles.notice, { paddingHorizontal }]}>
          <Notice
            tone="warning"
            icon="create-outline"
            message="You have an unsaved draft of this doc."
            actionLabel="Open draft"
            onAction={onEdit}
          />
        </View>
      )}
      <DocContent doc={doc}>
        <Byline
          badge={DOC_TYPE_DETAILS[doc.type]}
          text={`${getMember(doc.updatedBy).displayName} · ${time}`}
        />
      </DocContent>
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 6 } });
