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

const toTab = (screen, params) => CommonActions.navigate('Tabs', { screen, params }, { pop: true });

export const goToTab = (screen, params) => navigatorRef.dispatch(toTab(screen, params));

export const goBack = () => navigatorRef.canGoBack() && navigatorRef.goBack();

/** Takes a navigation action that no `LeaveGuard` questions. */
export const leaveBy = (action) => navigatorRef.dispatch({ ...action, isSettled: true });

export const leaveForm = (tab) => leaveBy(tab ? toTab(tab) : CommonActions.goBack());

/** Renders a tab out of sight, so that it opens at once. */
export const preloadTab = (name) => {
  const target = navigatorRef.getRootState().routes[0].state?.key;
  navigatorRef.dispatch({ ...CommonActions.preload(name), target });
};
