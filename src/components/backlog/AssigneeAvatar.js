import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import Avatar from '../common/Avatar.js';
import Icon from '../common/Icon.js';

const SIZE = 28;

/** The avatar of `assignee`, or an outline of the same size when there is none. */
export default function AssigneeAvatar({ assignee }) {
  const styles = useStyles();
  if (assignee) return <Avatar person={assignee} size={SIZE} />;
  return (
    <View style={styles.outline}>
      <Icon name="person-outline" size={SIZE / 2} color="inputBorder" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
