export { AppProviders } from './components/AppProviders';
export { RootNavigator, TabNavigator } from './views/Navigators';
export { FailedScreen } from './views/TroubleScreens';
