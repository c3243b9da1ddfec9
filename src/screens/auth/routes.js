import {CreateBusinessScreen} from './CreateBusinessScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
];

export const onboardingRoutes = [
  {name: 'CreateBusiness', component: CreateBusinessScreen},
];
