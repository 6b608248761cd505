import ImportFlow from '../../components/imports/ImportFlow.js';
import { BACKLOG_IMPORTER } from '../../config/imports.js';

export default function ImportBacklogScreen() {
  return <ImportFlow importer={BACKLOG_IMPORTER} />;
}
