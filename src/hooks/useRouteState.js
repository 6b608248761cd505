import { useNavigation, useRoute } from '@react-navigation/native';

/** Like useState, but kept in a route parameter: it survives rotation and can be deep-linked. */
export function useRouteState(parameterName, defaultValue) {
  const navigation = useNavigation();
  const value = useRoute().params?.[parameterName] ?? defaultValue;
  return [value, (nextValue) => navigation.setParams({ [parameterName]: nextValue })];
}

/** Like useRouteState, for one of `values`. A link with any other value gives `defaultValue`. */
export function useRouteOption(parameterName, values, defaultValue) {
  const [value, setValue] = useRouteState(parameterName);
  return [values.includes(value) ? value : defaultValue, setValue];
}
