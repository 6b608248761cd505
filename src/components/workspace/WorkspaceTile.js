import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import IconBox from '../common/IconBox.js';

export default function WorkspaceTile({ title, figure, figureColor, icon, tone, routeName }) {
  const navigation = useNavigation();

  return (
    <Card
      aria-label={`${title}, ${figure}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <View style={styles.icons}>
        <IconBox icon={icon} tone={tone} />
        <Icon name="arrow-forward" size={16} color="textSecondary" />
      </View>
      <AppText variant="header">{title}</AppText>
      <AppText variant="secondary" color={figureColor}>
        {figure}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 12,
  },
});
