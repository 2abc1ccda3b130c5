import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ThemeProvider } from '../theme';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const FORM_OPTIONS = { animation: 'slide_from_bottom' };

const renderDarkLayout = ({ children }) => <ThemeProvider scheme="dark">{children}</ThemeProvider>;

/** A stack that starts at the first of `routes`. `routes/index.js` describes a route. */
export function RouteStack({ routes }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {routes.map(({ name, component, isDark, isForm, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={isDark ? renderDarkLayout : undefined}
          options={{ ...(isForm && FORM_OPTIONS), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
