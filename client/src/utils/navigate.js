import {
  CommonActions,
  StackActions,
  createNavigationContainerRef,
} from '@react-navigation/native';

// Sheets and notifications live outside the navigator, so everything navigates through this.
export const navigatorRef = createNavigationContainerRef();

export const goTo = (screen, params) => navigatorRef.navigate(screen, params);

export const replaceWith = (screen, params) =>
  navigatorRef.dispatch(StackActions.replace(screen, params));

export const goToTab = (screen, params) =>
  navigatorRef.navigate('Tabs', { screen, params }, { pop: true });

export const goBack = () => navigatorRef.canGoBack() && navigatorRef.goBack();

/** Renders a tab out of sight, so that it opens at once. */
export const preloadTab = (name) => {
  const target = navigatorRef.getRootState().routes[0].state?.key;
  navigatorRef.dispatch({ ...CommonActions.preload(name), target });
};
