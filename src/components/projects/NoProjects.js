import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ScrollContent from '../common/ScrollContent.js';
import ProjectIllustration from './ProjectIllustration.js';

export default function NoProjects() {
  const navigation = useNavigation();

  return (
    <ScrollContent style={styles.content}>
      <ProjectIllustration />
      <View style={styles.column}>
        <AppText role="heading" variant="tabTitle" isCentered>
          Start your first project
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          See its health, sprint, budget and builds on one screen.
        </AppText>
        <Button label="Create a project" onPress={() => navigation.navigate('NewProject')} />
        <Button
          label="Enter invite code"
          variant="secondary"
          onPress={() => navigation.navigate('JoinProject')}
        />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingBottom: 56 },
  column: { width: '100%', maxWidth: 326, gap: SPACING.gap },
  message: { marginBottom: 12 },
});
