import { formOptions } from '../../navigation/options';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

export const accountRoutes = {
  SignIn: { screen: SignInScreen, options: formOptions, linking: 'sign-in' },
  VerifyCode: { screen: VerifyCodeScreen },
  Onboarding: { screen: OnboardingScreen, options: formOptions, linking: 'onboarding' },
};
