import { IMPORT_BATCH_SIZE } from '../../../domain/imports.js';
import { formatCount } from '../../../domain/text.js';
import ProgressBar from '../common/ProgressBar.js';
import StateMessage from '../common/StateMessage.js';

export default function ImportProgress({ sentRowCount, rowCount }) {
  return (
    <StateMessage
      icon="cloud-upload-outline"
      title="Importing…"
      message={`${sentRowCount.toLocaleString('en-US')} of ${formatCount(rowCount, 'row')}. Keep Milepost open.`}
    >
      <ProgressBar
        ratio={sentRowCount / rowCount}
        projectedRatio={(sentRowCount + IMPORT_BATCH_SIZE) / rowCount}
      />
    </StateMessage>
  );
}
