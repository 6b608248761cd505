import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatCount } from '../../../domain/text.js';
import { selectUnsentMessageEntries } from '../../store/messageEntries.js';
import Notice from '../common/Notice.js';
import RejectedChangeCard from '../common/RejectedChangeCard.js';
import Sheet from '../common/Sheet.js';

/** Lists rejected messages, including those whose conversation the user can no longer open. */
export default function UnsentMessagesNotice() {
  const entries = useSelector(selectUnsentMessageEntries).filter(
    ({ status }) => status === 'rejected',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  return (
    <>
      <Notice
        tone="danger"
        message={`${formatCount(entries.length, 'message wasn’t', 'messages weren’t')} sent`}
        actionLabel="Review"
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Unsent messages" isPadded onClose={() => setIsSheetOpen(false)}>
          {entries.map((entry) => {
            const fields = { body: entry.typedText };
            return (
              <RejectedChangeCard key={entry.id} entry={{ ...entry, fields, record: fields }} />
            );
          })}
        </Sheet>
      )}
    </>
  );
}
