import { View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { createThemedStyles } from '../../theme/theme.js';
import LogTool from './LogTool.js';

export default function LogToolbar({ isWrapped, onWrapChange, onCopy, onExpand }) {
  const styles = useStyles();
  const { isTablet } = useLayoutClass();

  return (
    <View style={[styles.toolbar, isTablet && styles.tabletToolbar]}>
      <LogTool
        icon={isWrapped ? 'checkbox' : 'square-outline'}
        label="Wrap"
        isChecked={isWrapped}
        onPress={() => onWrapChange(!isWrapped)}
      />
      <LogTool icon="copy-outline" label="Copy" onPress={onCopy} />
      {onExpand && <LogTool icon="expand-outline" label="Full screen" onPress={onExpand} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    borderTopWidth: 1,
    borderColor: colors.terminalBorder,
  },
  tabletToolbar: { justifyContent: 'flex-end', columnGap: 12, paddingHorizontal: 8 },
}));
