import ImportFlow from '../../components/imports/ImportFlow.js';
import { SPEND_IMPORTER } from '../../config/imports.js';

export default function ImportSpendScreen() {
  return <ImportFlow importer={SPEND_IMPORTER} />;
}
