import { AccountEmailScreen } from '../../screens/AccountEmail/AccountEmailScreen';
import { EmailLinkScreen } from '../../screens/AccountLink/EmailLinkScreen';
import { LinkSentScreen } from '../../screens/AccountLink/LinkSentScreen';
import { AccountPasswordScreen } from '../../screens/AccountPassword/AccountPasswordScreen';
import { PrivacyScreen } from '../../screens/Privacy/PrivacyScreen';
import { ProfileSetupScreen } from '../../screens/ProfileSetup/ProfileSetupScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { EmailSignInScreen } from '../../screens/SignIn/EmailSignInScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

const linkSentRoute = { name: 'LinkSent', component: LinkSentScreen };
const emailLinkRoute = { name: 'EmailLink', component: EmailLinkScreen, path: 'email-link' };

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen, isDark: true },
  { name: 'EmailSignIn', component: EmailSignInScreen, isDark: true },
  { name: 'Privacy', component: PrivacyScreen, isDark: true },
  { ...linkSentRoute, isDark: true },
  { ...emailLinkRoute, isDark: true },
];

export const profileSetupRoutes = [
  { name: 'ProfileSetup', component: ProfileSetupScreen },
  emailLinkRoute,
];

export const accountRoutes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'AccountEmail', component: AccountEmailScreen },
  { name: 'AccountPassword', component: AccountPasswordScreen, path: 'settings/password' },
  linkSentRoute,
  emailLinkRoute,
];
