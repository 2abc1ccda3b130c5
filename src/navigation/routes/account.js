import { ProfileSetupScreen } from '../../screens/ProfileSetup/ProfileSetupScreen';
import { EmailSignInScreen } from '../../screens/SignIn/EmailSignInScreen';
import { SignInScreen } from '../../screens/SignIn/SignInScreen';

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen, isDark: true },
  { name: 'EmailSignIn', component: EmailSignInScreen, isDark: true },
];

export const profileSetupRoutes = [{ name: 'ProfileSetup', component: ProfileSetupScreen }];

export const accountRoutes = [];
