import { UIManager } from 'react-native';

type LayoutCallback = (left: number, top: number, width: number, height: number) => void;

function getUnscrolledTop(element: HTMLElement | null): number {
  return element
    ? element.offsetTop + getUnscrolledTop(element.offsetParent as HTMLElement | null)
    : 0;
}

/** Closes the gaps between react-native-web and a phone that the app would otherwise meet. */
export function installBrowserShims(): void {
  // On a phone, measureLayout ignores scroll offsets. The draggable list depends on that.
  Object.assign(UIManager, {
    measureLayout(
      element: HTMLElement,
      ancestor: HTMLElement,
      _onFail: unknown,
      onSuccess: LayoutCallback,
    ) {
      const top = getUnscrolledTop(element) - getUnscrolledTop(ancestor);
      onSuccess(element.offsetLeft, top, element.offsetWidth, element.offsetHeight);
    },
  });

  // On a phone, pressing a control leaves the caret in its text input.
  document.addEventListener('mousedown', (event) => {
    const isTyping = document.activeElement instanceof HTMLTextAreaElement;
    if (isTyping && (event.target as Element).closest('[role=button], [role=checkbox]'))
      event.preventDefault();
  });
}
