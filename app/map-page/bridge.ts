import type { FromMapPage, ToMapPage } from '../src/services/mapView';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function tell(message: FromMapPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function listen(hear: (message: ToMapPage) => void): void {
  // Android's web view sends to the document, without bubbling. Capturing hears that too.
  window.addEventListener('message', ({ data }) => hear(JSON.parse(data)), { capture: true });
}
