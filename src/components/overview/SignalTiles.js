import { useNavigation } from '@react-navigation/native';
import { countFailingPipelines, countOpenRisks } from '../../../domain/summary.js';
import Columns from '../common/Columns.js';
import SignalTile from './SignalTile.js';

function getRiskTone({ high, medium }) {
  if (high > 0) return 'danger';
  return medium > 0 ? 'warning' : 'neutral';
}

function getBuildAppearance(summary) {
  if (countFailingPipelines(summary) > 0) return { icon: 'close-circle', tone: 'danger' };
  if (Object.keys(summary.pipelines).length > 0) {
    return { icon: 'checkmark-circle', tone: 'success' };
  }
  return { icon: 'hammer-outline', tone: 'neutral' };
}

export default function SignalTiles({ summary }) {
  const navigation = useNavigation();

  return (
    <Columns>
      <SignalTile
        label="Open risks"
        singularLabel="Open risk"
        count={countOpenRisks(summary)}
        icon="warning-outline"
        tone={getRiskTone(summary.openRiskCounts)}
        onPress={() => navigation.navigate('Risks')}
      />
      <SignalTile
        label="Builds failing"
        singularLabel="Build failing"
        count={countFailingPipelines(summary)}
        {...getBuildAppearance(summary)}
        onPress={() => navigation.navigate('Pipelines')}
      />
    </Columns>
  );
}
