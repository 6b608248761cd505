import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useMembers } from '../../hooks/useMembers.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import Sheet from '../common/Sheet.js';

/** Offers only choices that keep both texts. `savedDoc` is the teammate's version. */
export default function DocConflictSheet({ savedDoc, onMerge, onSaveCopy, onClose }) {
  const { getMember } = useMembers(useCurrentProject().id);

  return (
    <Sheet title="This doc has changed" isPadded onClose={onClose}>
      <AppText color="textSecondary">
        {getMember(savedDoc.updatedBy).displayName} saved a new version while you were editing.
        Their text is saved, and yours is kept on this device.
      </AppText>
      <RowGroup>
        <ListRow
          title="Combine both versions"
          subtitle="Brings their changes into your draft, for you to check and save."
          subtitleLineCount={4}
          leading={<IconBox icon="git-merge-outline" />}
          hasChevron
          onPress={onMerge}
        />
        <ListRow
          title="Save mine as a copy"
          subtitle="Leaves their version as it is and adds yours as a new doc."
          subtitleLineCount={4}
          leading={<IconBox icon="copy-outline" tone="neutral" />}
          hasChevron
          onPress={onSaveCopy}
        />
      </RowGroup>
    </Sheet>
  );
}
