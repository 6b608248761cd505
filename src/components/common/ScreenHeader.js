import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { MaxFontScaleContext } from '../../theme/fontScale.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { isolateTextParts } from '../../utils/textDirection.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const HEADER_PADDING = 6;
// As in the platforms' own bars, text grows little, so that the title fits beside the actions.
const MAX_FONT_SCALE = 1.25;

export default function ScreenHeader({ title, subtitle, titleElement, actions, isWide }) {
  const { pane, goBack } = useScreenFrame();
  const { hasLargeText, isNarrow } = useLayoutClass();
  const [actionsWidth, handleActionsLayout] = useMeasuredWidth();
  const isCentered = Boolean(goBack);
  const lineCount = hasLargeText ? 2 : 1;
  const maxFontScale = isNarrow && !isCentered ? 1 : MAX_FONT_SCALE;
  const leadingVariant = pane === 'detail' ? 'detailTitle' : 'tabTitle';
  const { paddingHorizontal: contentPadding } = useContentInsets({ isWide });
  const isAlignedWithContent = pane === 'detail' || !isCentered;
  const marginHorizontal = isAlignedWithContent ? contentPadding - SPACING.gutter : 0;
  // Matching the actions centers the title. A detail pane has no room to match its buttons.
  const backWidth = pane === 'detail' ? Math.min(actionsWidth, 2 * MIN_TOUCH_SIZE) : actionsWidth;

  return (
    <MaxFontScaleContext value={maxFontScale}>
      <View style={[styles.header, { marginHorizontal }]}>
        {goBack && (
          <View style={{ minWidth: backWidth }}>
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
              numberOfLines={lineCount}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" isCentered={isCentered} numberOfLines={lineCount}>
              {isolateTextParts(subtitle)}
            </AppText>
          )}
        </View>
        <View onLayout={handleActionsLayout} style={styles.actions}>
          {actions}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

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
