import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useBottomInset } from '../../hooks/useContentInsets.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { selectIsOnline } from '../../store/slices/connection.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import Button from './Button.js';
import ButtonBar from './ButtonBar.js';
import ConnectionBanner from './ConnectionBanner.js';
import RejectedChangesBanner from './RejectedChangesBanner.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The frame of every screen: safe area, header, banners and keyboard avoidance.
 * `actions` are header elements. `buttons` are Button props (falsy entries are skipped), shown in a
 * bottom bar, or on a tablet in landscape in the header. A header can align with the content's
 * edges, so a screen whose content is `isWide` passes the same prop here. Content that `isFullBleed`
 * has its own background, and starts directly beneath the offline banner.
 */
export default function Screen({
  actions,
  buttons = [],
  avoidsKeyboard = true,
  isFullBleed = false,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { pane } = useScreenFrame();
  const isOnline = useSelector(selectIsOnline);
  const isDetailPane = pane === 'detail';
  const hasHeaderButtons = useLayoutClass().hasTwoPanes && pane !== 'list';
  const buttonStyle = hasHeaderButtons && styles.headerButton;
  const buttonElements = buttons
    .filter(Boolean)
    .map((button) => <Button key={button.label} style={buttonStyle} {...button} />);
  const hasButtons = buttonElements.length > 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <ScreenHeader
          {...headerProps}
          actions={
            <>
              {actions}
              {hasButtons && hasHeaderButtons && (
                <View style={styles.headerButtons}>{buttonElements}</View>
              )}
            </>
          }
        />
        {!isOnline && !isDetailPane && (
          <ConnectionBanner style={!isFullBleed && styles.bannerMargin} />
        )}
        {!isDetailPane && <RejectedChangesBanner />}
        <View style={styles.content}>{children}</View>
        {hasButtons && !hasHeaderButtons && (
          <ButtonBar isWide={headerProps.isWide}>{buttonElements}</ButtonBar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  bannerMargin: { marginBottom: 6 },
  headerButton: { minHeight: MIN_TOUCH_SIZE },
  headerButtons: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.gap },
}));
