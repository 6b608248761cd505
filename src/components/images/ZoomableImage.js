import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoom } from '../../hooks/useZoom.js';
import { MaxFontScaleContext } from '../../theme/fontScale.js';
import { createThemedStyles } from '../../theme/theme.js';
import { calculateZoomBounds } from '../../utils/zoom.js';
import ZoomControls from './ZoomControls.js';

const UNMEASURED_VIEWPORT = { width: 1, height: 1 };
const MAX_TOOLBAR_FONT_SCALE = 1.25;
const PAN_STEP = 160;
const PAN_ACTIONS = [
  { name: 'panUp', label: 'Pan up', delta: { x: 0, y: PAN_STEP } },
  { name: 'panDown', label: 'Pan down', delta: { x: 0, y: -PAN_STEP } },
  { name: 'panLeft', label: 'Pan left', delta: { x: PAN_STEP, y: 0 } },
  { name: 'panRight', label: 'Pan right', delta: { x: -PAN_STEP, y: 0 } },
];

/** An image with zoom gestures and buttons. `children` follow the buttons in its toolbar. */
export default function ZoomableImage({ dataUrl, label, children }) {
  const styles = useStyles();
  const [viewport, setViewport] = useState(UNMEASURED_VIEWPORT);
  const [aspectRatio, setAspectRatio] = useState(1);
  const bounds = calculateZoomBounds(viewport, aspectRatio);
  const { scale, gesture, animatedStyle, zoomToScale, panByDelta } = useZoom(bounds);

  function handleAccessibilityAction({ nativeEvent }) {
    panByDelta(PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName).delta);
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={PAN_ACTIONS.map(({ delta, ...action }) => action)}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View style={[styles.image, animatedStyle]}>
            {/* Downscaling to the view's size would blur the image when it is zoomed. */}
            <Image
              accessibilityLabel=""
              source={dataUrl}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.toolbar}>
        <MaxFontScaleContext value={MAX_TOOLBAR_FONT_SCALE}>
          <ZoomControls scale={scale} maxScale={bounds.maxScale} onZoom={zoomToScale} />
          {children}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.terminal },
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: colors.terminalBorder,
  },
}));
