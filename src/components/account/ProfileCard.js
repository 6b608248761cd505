import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import HeroCard from '../common/HeroCard.js';
import Icon from '../common/Icon.js';
import Touchable from '../common/Touchable.js';

export default function ProfileCard({ profile }) {
  const navigation = useNavigation();
  const { isTablet, hasLargeText } = useLayoutClass();
  const isStacked = hasLargeText && !isTablet;

  return (
    <Touchable
      aria-label={`Edit profile, ${profile.displayName}, ${profile.email}`}
      onPress={() => navigation.navigate('ProfileEditor')}
    >
      <HeroCard style={[styles.card, !isStacked && styles.row]}>
        <Avatar person={profile} size={60} />
        <View style={[styles.text, !isStacked && styles.rowText]}>
          <AppText variant="detailTitle" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {profile.email}
          </AppText>
          <AppText variant="label" color="primaryText">
            Edit profile
          </AppText>
        </View>
        {!isStacked && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 2 },
  rowText: { flex: 1 },
});
