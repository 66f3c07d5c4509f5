export * from './views/WelcomeScreens';
