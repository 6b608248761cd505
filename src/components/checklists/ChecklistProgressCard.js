import { StyleSheet } from 'react-native';
import { isChecklistComplete } from '../../../domain/checklists.js';
import AppText from '../common/AppText.js';
import Figure from '../common/Figure.js';
import HeroCard from '../common/HeroCard.js';
import ProgressBar from '../common/ProgressBar.js';

export default function ChecklistProgressCard({ checklist }) {
  const { title, itemCount, checkedCount } = checklist;

  return (
    <HeroCard style={styles.card}>
      <AppText role="heading" variant="header">
        {title}
      </AppText>
      {itemCount > 0 && (
        <>
          <Figure
            variant="heroFigure"
            value={`${Math.floor((checkedCount * 100) / itemCount)}%`}
            caption={`${checkedCount} of ${itemCount} checked`}
          />
          <ProgressBar
            ratio={checkedCount / itemCount}
            tone={isChecklistComplete(checklist) ? 'success' : 'primary'}
          />
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
