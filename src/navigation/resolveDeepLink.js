import { CommonActions, getStateFromPath, StackActions } from '@react-navigation/native';
import { validate as isUuid } from 'uuid';

const URL_PREFIX = 'hovtakt://';

/** Returns the action that shows the first screen of a tab: Feed, Plan, Record, Horses or Profile. */
export function buildOpenTabAction(name, params) {
  const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } };
  return CommonActions.navigate('Tabs', tabParams, { pop: true });
}

/** Ids go into request paths, so a link must not be able to put anything else there. */
function hasValidIds(params = {}) {
  return Object.entries(params).every(
    ([name, value]) => !name.endsWith('Id') || value === undefined || isUuid(value),
  );
}

/** Returns the navigation action for `url`, or null when no `path` among `routes` matches. */
export function resolveDeepLink(url, routes) {
  const linkedRoutes = routes.filter(route => route.path);
  const screens = Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path]));
  const [match] = getStateFromPath(url.replace(URL_PREFIX, ''), { screens })?.routes ?? [];
  const route = linkedRoutes.find(({ name }) => name === match?.name);
  if (!route || !hasValidIds(match.params)) {
    return null;
  }
  if (route.isTabRoot) {
    return buildOpenTabAction(route.name, match.params);
  }
  // A screen without params, such as the ride's, must not open on top of itself.
  return match.params
    ? StackActions.push(route.name, match.params)
    : CommonActions.navigate(route.name);
}
