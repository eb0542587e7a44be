import type { Page } from '@playwright/test';

/**
 * Returns a handle to a function of the page that reads the React Native props of an element.
 * react-native-web ignores some, such as `hitSlop`, and leaves no trace of them in the DOM.
 */
export function createNativePropsReader(page: Page) {
  return page.evaluateHandle(() => (element: Element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const props = {};
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, { ...fiber.memoizedProps, ...props });
    }
    return props;
  });
}
