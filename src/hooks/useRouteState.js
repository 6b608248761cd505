import { useNavigation, useRoute } from '@react-navigation/native';

/** Like useState, but kept in a route parameter: it survives rotation and can be deep-linked. */
export function useRouteState(parameterName, defaultValue) {
  const navigation = useNavigation();
  const value = useRoute().params?.[parameterName] ?? defaultValue;
  return [value, (nextValue) => navigation.setParams({ [parameterName]: nextValue })];
}
