import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import Badge from '../common/Badge.js';
import CardHeader from '../common/CardHeader.js';
import Figure from '../common/Figure.js';
import HeroCard from '../common/HeroCard.js';

export default function PreviewSummaryCard({ importer, preview: { rows, errors } }) {
  const moneyOptions = useMoneyOptions();

  return (
    <HeroCard style={styles.card}>
      <CardHeader label="Ready to import">
        {errors.length > 0 && (
          <Badge
            label={`${formatCount(errors.length, 'row')} left out`}
            icon="alert-circle"
            tone="warning"
          />
        )}
      </CardHeader>
      <Figure
        value={formatCount(rows.length, ...importer.recordNouns)}
        caption={`${importer.describeTotal(rows, moneyOptions)} in total`}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
