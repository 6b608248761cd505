import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function ScreenHeader({ title, subtitle, titleElement, actions, isWide }) {
  const { pane, goBack } = useScreenFrame();
  const [actionsWidth, handleActionsLayout] = useMeasuredWidth();
  const isCentered = Boolean(goBack);
  const leadingVariant = pane === 'detail' ? 'detailTitle' : 'tabTitle';
  const { paddingHorizontal: contentPadding } = useContentInsets({ isWide });
  const marginHorizontal = pane === 'detail' ? contentPadding - SPACING.gutter : 0;

  return (
    <View style={[styles.header, { marginHorizontal }]}>
      {goBack && (
        // Matches the width of the actions, which keeps the title centered.
        <View style={{ minWidth: Math.min(actionsWidth, 2 * MIN_TOUCH_SIZE) }}>
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        </View>
      )}
      <View style={[styles.title, !isCentered && styles.leadingTitle]}>
        {titleElement}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isCentered ? 'header' : leadingVariant}
            isCentered={isCentered}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" isCentered={isCentered} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View onLayout={handleActionsLayout} style={styles.actions}>
        {actions}
      </View>
    </View>
  );
}

const HEADER_PADDING = 6;

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: HEADER_PADDING,
    paddingVertical: 4,
  },
  title: { flex: 1 },
  leadingTitle: { paddingLeft: SPACING.gutter - HEADER_PADDING },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
