import { StyleSheet } from 'react-native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import CardHeader from '../common/CardHeader.js';

export default function DescriptionCard() {
  const { description } = useCurrentProject();
  if (!description) return null;

  return (
    <Card style={styles.card}>
      <CardHeader label="About" />
      <AppText>{description}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
