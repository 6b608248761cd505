import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createDeepLinkRouter } from './deepLinkRouter.js';
import { ROUTES } from './routes/index.js';
import RouteScreen from './RouteScreen.js';
import TwoPaneLayout from './TwoPaneLayout.js';

const Stack = createNativeStackNavigator();

// From iOS 26, swipe back starts anywhere by default, which competes with panning a chart or an image.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Every tab can show every screen, so Back always returns to where the user came from. */
export default function TabStack({ tab }) {
  return (
    <Stack.Navigator
      initialRouteName={tab.rootRouteName}
      screenOptions={SCREEN_OPTIONS}
      UNSTABLE_router={createDeepLinkRouter}
      layout={(props) => <TwoPaneLayout tab={tab} {...props} />}
    >
      {ROUTES.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Stack.Navigator>
  );
}
