import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { hasOpenSheet, showToast } from '../../state/overlayStore';

/**
 * Returns a function that shows an in-app notification leading to `route`, which is `{ name, params, isTab }`.
 * It shows nothing while that route is the current one.
 */
export function useBanner() {
  const { t } = useTranslation();
  const navigation = use(NavigationContainerRefContext);

  function openRoute({ name, params, isTab }) {
    if (isTab) navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
    else navigation.dispatch(StackActions.push(name, params));
  }

  return function showBanner({ route, ...toast }) {
    const currentRoute = navigation.getCurrentRoute();
    if (currentRoute?.name === route.name && currentRoute.params?.orderId === route.params?.orderId) return;
    showToast({
      tone: 'primary',
      ...toast,
      // An open sheet would cover the route, and closing it could lose its input.
      action: hasOpenSheet() ? undefined : { label: t('common.view'), onPress: () => openRoute(route) },
    });
  };
}
