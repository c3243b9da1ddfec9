import {accountRoutes} from '../settings/routes';
import {CreateBusinessScreen} from './CreateBusinessScreen';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {JoinBusinessScreen} from './JoinBusinessScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'ForgotPassword', component: ForgotPasswordScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
];

export const onboardingRoutes = [
  {name: 'CreateBusiness', component: CreateBusinessScreen},
  {name: 'JoinBusiness', component: JoinBusinessScreen},
  ...accountRoutes,
];
